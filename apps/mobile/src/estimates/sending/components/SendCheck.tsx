import type { Blocker } from '@crm/domain/estimates/blockers';
import type { Warning } from '@crm/domain/estimates/warnings';
import { router, usePathname } from 'expo-router';
import { Icon } from '@/components/Icon';
import { SplitRow } from '@/components/SplitRow';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';
import { useEstimateDraft } from '../../editor/hooks/useEstimateDraft';
import { showInEditor, type EditorPlace } from '../../editor/store/editor-place';
import { openEditor } from '../../shared/open-editor';
import { useEstimateDocument } from '../hooks/useEstimateDocument';

interface Fix {
  label: string;
  onPress: () => void;
}

interface SendCheckProps {
  estimateId: string;
  blockers: Blocker[];
  warnings: Warning[];
  /** Closes the sheet, for a fix that lies elsewhere. */
  onLeave: () => void;
}

/** What blocks sending and what looks wrong. Each row is the way to its fix. */
export function SendCheck({ estimateId, blockers, warnings, onLeave }: SendCheckProps) {
  const { dispatch } = useEstimateDraft(estimateId);
  const { sharePdf } = useEstimateDocument(estimateId);
  const inEditor = usePathname() === `/estimates/${estimateId}`;

  const at = (place: EditorPlace): Fix => ({
    label: 'Fix',
    onPress() {
      onLeave();
      showInEditor(estimateId, place);
      if (!inEditor) openEditor(estimateId);
    },
  });

  function showUploads() {
    onLeave();
    router.push('/sync');
  }

  function fixFor({ code, optionId, lineId }: Warning): Fix {
    switch (code) {
      case 'zero_line':
      case 'empty_option':
        return at({ place: 'lines', optionId, lineId });
      case 'same_options':
      case 'low_margin':
        return at({ place: 'option', optionId });
      case 'tax_never_set':
      case 'no_tax':
        return at({ place: 'taxes' });
      case 'sample_prices':
        return { label: 'Confirm', onPress: () => dispatch({ type: 'confirmSamplePrices' }) };
      case 'photos_waiting':
        return { label: 'View', onPress: showUploads };
      case 'local_link':
        return { label: 'Share PDF', onPress: sharePdf };
    }
  }

  if (blockers.length + warnings.length === 0) return null;
  return (
    <Stack gap="sm" role={blockers.length > 0 ? 'alert' : undefined}>
      {blockers.map(({ message, place, optionId, lineId }) => (
        <Finding
          key={`${message} ${optionId}`}
          tone="danger"
          message={message}
          fix={at({ place, optionId, lineId })}
        />
      ))}
      {warnings.map((warning) => (
        <Finding
          key={`${warning.code} ${warning.optionId}`}
          tone="warning"
          message={warning.message}
          fix={fixFor(warning)}
        />
      ))}
    </Stack>
  );
}

function Finding({ tone, message, fix }: { tone: 'danger' | 'warning'; message: string; fix: Fix }) {
  const styles = useStyles();
  const { text, fill } = useTheme().tones[tone];
  return (
    <Touchable
      aria-label={`${fix.label}: ${message}`}
      style={[styles.row, { backgroundColor: fill }]}
      onPress={fix.onPress}
    >
      <Icon name={tone === 'danger' ? 'alert-circle-outline' : 'alert-outline'} tint={text} />
      <SplitRow grow>
        <Text style={[styles.message, { color: text }]}>{message}</Text>
        <Text variant="strong" style={[styles.fix, { color: text }]}>
          {fix.label}
        </Text>
      </SplitRow>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
  fix: { textDecorationLine: 'underline' },
}));
