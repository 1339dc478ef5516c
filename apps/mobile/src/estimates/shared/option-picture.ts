import type { ClientLine, ClientOption } from '@crm/domain/estimates/client-view';
import type { Pictured } from '@/pricebook/components/ItemPicture';

export const linePicture = ({ name, icon, photos }: ClientLine): Pictured => ({
  name,
  icon,
  photoKey: photos[0]?.key,
});

export const featuredLine = ({ lines, featuredLineId }: ClientOption): ClientLine | undefined =>
  lines.find(({ id }) => id === featuredLineId);

/** An option's own cover, else the picture of the line that sets it apart. */
export function optionPicture(option: ClientOption | undefined): Pictured {
  const line = option && featuredLine(option);
  const picture = line ? linePicture(line) : { name: option?.label ?? '' };
  return { ...picture, photoKey: option?.photos[0]?.key ?? picture.photoKey };
}
