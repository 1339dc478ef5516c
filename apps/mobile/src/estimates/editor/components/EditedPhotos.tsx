import type { Edit } from '@crm/domain/estimates/editing/edits';
import { AnnotatedPhotos } from '../../photos/AnnotatedPhotos';
import type { Editing } from '../editing';

interface EditedPhotosProps extends Editing {
  photoKeys: string[] | null | undefined;
  /** The edit that puts a list of photos where these belong. */
  place: (photoKeys: string[]) => Edit;
  readOnly?: boolean;
}

/** The photos of the site, an option or a line. A change to them and to their captions is one step. */
export function EditedPhotos({ content, dispatch, photoKeys, place, readOnly }: EditedPhotosProps) {
  return (
    <AnnotatedPhotos
      photoKeys={photoKeys}
      notes={content.photoNotes}
      readOnly={readOnly}
      onChange={(next, typingIn) =>
        dispatch(
          {
            type: 'together',
            edits: [place(next.photoKeys), { type: 'setDetails', patch: { photoNotes: next.notes } }],
          },
          typingIn,
        )
      }
    />
  );
}

export function SitePhotos(props: Editing & { readOnly?: boolean }) {
  return (
    <EditedPhotos
      {...props}
      photoKeys={props.content.photoKeys}
      place={(photoKeys) => ({ type: 'setDetails', patch: { photoKeys } })}
    />
  );
}
