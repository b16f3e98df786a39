import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Badge} from '../../../../components/indicators/Badge';
import {ListSheet} from '../../../../components/sheets/ListSheet';
import {EmptyState} from '../../../../components/states/EmptyState';
import {ErrorState} from '../../../../components/states/ErrorState';
import {SkeletonList} from '../../../../components/states/SkeletonList';
import {useReceipts} from '../useReceipts';
import {ReceiptHeadings, ReceiptRow} from './ReceiptRow';

interface DeliveryReportProps {
  messageId: string;
  quote: ReactNode;
  footer: ReactNode;
  onClose(): void;
}

export function DeliveryReport({
  messageId,
  quote,
  footer,
  onClose,
}: DeliveryReportProps): ReactNode {
  const [report, reload] = useReceipts(messageId);
  const receipts = report.phase === 'loaded' ? report.value : [];
  const pending = receipts.filter(receipt => !receipt.deliveredAt);
  const delivered = receipts.filter(receipt => receipt.deliveredAt && !receipt.readAt);
  const read = receipts.filter(receipt => receipt.readAt);

  function renderEmpty(): ReactElement {
    switch (report.phase) {
      case 'loading':
        return <SkeletonList rows={2} />;
      case 'failed':
        return <ErrorState message={report.message} onRetry={reload} />;
      case 'loaded':
        return <EmptyState icon="people" message="Nobody else is here to receive this." />;
    }
  }

  return (
    <ListSheet
      title="Delivery report"
      // Those who may need a call come first.
      items={[...pending, ...delivered, ...read]}
      keyOf={receipt => receipt.employeeId}
      renderItem={receipt => <ReceiptRow receipt={receipt} />}
      empty={renderEmpty()}
      header={
        <>
          {quote}
          {receipts.length > 0 && (
            <>
              <View style={styles.counts}>
                <Badge label={`Read ${read.length}`} />
                <Badge label={`Delivered ${delivered.length}`} tone="live" />
                <Badge label={`Pending ${pending.length}`} tone="waiting" />
              </View>
              <ReceiptHeadings />
            </>
          )}
        </>
      }
      footer={footer}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  counts: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
