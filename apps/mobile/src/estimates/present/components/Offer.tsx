import type { ClientView } from '@crm/domain/estimates/client-view';
import { signedMoney } from '@crm/domain/estimates/client-wording';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { ItemPicture } from '@/pricebook/components/ItemPicture';
import { linePicture } from '../../shared/option-picture';
import type { Choice } from '../../signing/hooks/useChoice';
import { IncludedWork } from './IncludedWork';
import { OptionCards } from './OptionCards';
import { PhotoStrip } from './PhotoStrip';
import { PriceSummary } from './PriceSummary';

/** Drawn from the client's view alone, which holds no cost, margin or hidden price. */
export function Offer({ view, choice }: { view: ClientView; choice: Choice }) {
  const { option, addOnIds } = choice;
  return (
    <>
      {view.options.length > 1 && (
        <Section title="Choose your option">
          <OptionCards options={view.options} chosenId={option.id} onChoose={choice.chooseOption} />
        </Section>
      )}
      {option.addOns.length > 0 && (
        <Section title="Add extras">
          {option.addOns.map((addOn) => {
            const ticked = addOnIds.includes(addOn.id);
            const price = `${signedMoney(addOn.amount)}${addOn.taxNames.length > 0 ? ' before tax' : ''}`;
            return (
              <Card key={addOn.id} flush selected={ticked}>
                <ListRow
                  role="checkbox"
                  aria-checked={ticked}
                  chevron={false}
                  title={addOn.name}
                  subtitle={[price, addOn.description].filter(Boolean).join('\n')}
                  leading={<ItemPicture thing={linePicture(addOn)} size={44} />}
                  trailing={
                    <Icon
                      name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                      size={26}
                      color={ticked ? 'brand' : 'faint'}
                    />
                  }
                  onPress={() => choice.tick(addOn.id, !ticked)}
                />
              </Card>
            );
          })}
        </Section>
      )}
      <Section title={option.label ? `What ${option.label} includes` : 'What’s included'}>
        <IncludedWork option={option} />
      </Section>
      {view.photos.length > 0 && (
        <Section title="Photos">
          <PhotoStrip photos={view.photos} />
        </Section>
      )}
      <Section title="Price and payments">
        <PriceSummary choice={choice} />
      </Section>
      {view.terms ? (
        <Section title="Terms">
          <Card>
            <Text color="muted">{view.terms}</Text>
          </Card>
        </Section>
      ) : null}
    </>
  );
}
