import type { Destination } from '@crm/domain/estimates/editing/line-edits';
import type { Estimate } from '@crm/domain/estimates/records';
import { useState } from 'react';
import { PickerSheet } from '../../picker/PickerSheet';
import { ArrangeSheet } from '../arrange/ArrangeSheet';
import { SaveTemplateSheet } from '../components/SaveTemplateSheet';
import type { SheetProps } from '../editing';
import { LineSheet } from '../lines/LineSheet';
import type { EditorPlace } from '../store/editor-place';
import { ExpirySheet, PriceDisplaySheet, SitePhotosSheet, TermsSheet, TitleSheet } from './DetailSheets';
import { MeasuresSheet } from './MeasuresSheet';
import { MenuSheet } from './MenuSheet';
import { DiscountSheet, ScheduleSheet, TaxesSheet } from './MoneySheets';
import { OptionSheet } from './OptionSheet';
import { RefreshPricesSheet } from './RefreshPricesSheet';

interface OpenSheetProps extends SheetProps {
  open: EditorPlace;
  estimate: Estimate;
  to: Destination;
  onChangeDestination: (to: Destination) => void;
}

function Picker({ content, dispatch, option, to, onChangeDestination, onClose }: OpenSheetProps) {
  const [lineId, setLineId] = useState<string | null>(null);
  return (
    <PickerSheet tiers {...{ content, dispatch, to, onChangeDestination, onClose }} onOpenLine={setLineId}>
      {lineId && (
        <LineSheet tiers {...{ content, dispatch, lineId }} optionId={option.id} onShow={setLineId} />
      )}
    </PickerSheet>
  );
}

function Template({ content, onClose }: OpenSheetProps) {
  return <SaveTemplateSheet open content={content} onClose={onClose} />;
}

const sheets = {
  title: TitleSheet,
  lines: Picker,
  arrange: ArrangeSheet,
  option: OptionSheet,
  discount: DiscountSheet,
  taxes: TaxesSheet,
  schedule: ScheduleSheet,
  measures: MeasuresSheet,
  priceDisplay: PriceDisplaySheet,
  expiry: ExpirySheet,
  terms: TermsSheet,
  photos: SitePhotosSheet,
  refresh: RefreshPricesSheet,
  template: Template,
  menu: MenuSheet,
};

/** The sheet for the part of the editor that is open. */
export function OpenSheet(props: OpenSheetProps) {
  const { open, content, dispatch, option, show, onRemoved } = props;
  if (open.lineId) {
    const onShow = (lineId: string | null) => show(lineId === null ? null : { place: 'lines', lineId });
    return (
      <LineSheet
        tiers
        {...{ content, dispatch, onShow, onRemoved }}
        lineId={open.lineId}
        optionId={option.id}
      />
    );
  }
  const Chosen = sheets[open.place === 'photos' && open.optionId ? 'option' : open.place];
  return <Chosen {...props} />;
}
