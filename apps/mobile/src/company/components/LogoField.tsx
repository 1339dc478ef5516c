import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/FieldFrame';
import { IconBadge } from '@/components/IconBadge';
import { Row } from '@/components/Row';
import { Photo } from '@/media/Photo';
import { usePhotoPicker } from '@/media/usePhotoPicker';
import { makeStyles } from '@/theme/makeStyles';

const SIZE = 72;

interface LogoFieldProps {
  value: string | null;
  onChange: (key: string | null) => void;
}

export function LogoField({ value, onChange }: LogoFieldProps) {
  const styles = useStyles();
  const { pick, busy, error } = usePhotoPicker();

  async function chooseLogo() {
    const [key] = await pick({ max: 1, source: 'library' });
    if (key) onChange(key);
  }

  return (
    <FieldFrame
      label="Logo"
      hint="It heads your estimates, invoices and client pages."
      error={error ?? undefined}
    >
      <Row wrap gap="md">
        {value ? (
          <Photo mediaKey={value} label="Your logo" fit="contain" style={styles.logo} />
        ) : (
          <IconBadge name="domain" tone="neutral" size={SIZE} />
        )}
        <Button
          size="small"
          variant="soft"
          label={value ? 'Change logo' : 'Add logo'}
          loading={busy}
          onPress={chooseLogo}
        />
        {value ? (
          <Button
            size="small"
            variant="dangerGhost"
            label="Remove"
            aria-label="Remove logo"
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  logo: { width: SIZE, height: SIZE, borderRadius: radius.control, backgroundColor: colors.white },
}));
