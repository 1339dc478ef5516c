import { glyphNames } from '@crm/domain/pricebook/look';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { ItemPicture, type Pictured } from '../ItemPicture';

const spoken = (glyph: string) => glyph.replace(/-(outline|variant)/g, '').replace(/-/g, ' ');

/** Shows the glyph that the name brings as it is typed, and lets another be chosen. */
export function GlyphButton({
  thing,
  onChange,
}: {
  thing: Pictured;
  onChange: (icon: string | null) => void;
}) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);

  function choose(icon: string | null) {
    setOpen(false);
    onChange(icon);
  }

  return (
    <>
      <Touchable aria-label="Choose an icon" onPress={() => setOpen(true)}>
        <ItemPicture thing={thing} size={70} />
        <View style={styles.pencil}>
          <Icon name="pencil" size={14} color="text" />
        </View>
      </Touchable>
      {open && (
        <Sheet
          title="Choose an icon"
          tall
          onClose={() => setOpen(false)}
          footer={<Button label="Pick one from the name" variant="secondary" onPress={() => choose(null)} />}
        >
          <Row wrap justify="center" role="radiogroup" aria-label="Icon">
            {glyphNames.map((icon) => (
              <Touchable
                key={icon}
                role="radio"
                aria-label={spoken(icon)}
                aria-checked={icon === thing.icon}
                style={icon === thing.icon && styles.chosen}
                onPress={() => choose(icon)}
              >
                <ItemPicture thing={{ name: thing.name, icon }} size={60} />
              </Touchable>
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  pencil: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderRadius: radius.card, boxShadow: `0 0 0 3px ${colors.accent}` },
}));
