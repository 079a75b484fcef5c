import { exportDataEndpoint, type ExportFormat } from '@golf/domain/account';
import { toCalendarDate } from '@golf/domain/primitives';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { getErrorMessage } from '../../services/api-client.ts';
import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import {
  Button,
  Column,
  Illustration,
  Notice,
  PictureTile,
  Row,
  Screen,
  ScreenHeader,
  Text,
  useIsShortWindow,
} from '../../ui/index.ts';

const FORMAT_OPTIONS = [
  {
    format: 'csv',
    illustration: 'scorecard',
    title: 'Rounds',
    description: 'A CSV file for any spreadsheet, with one row for each hole.',
  },
  {
    format: 'json',
    illustration: 'chart',
    title: 'All records',
    description: 'A JSON file of everything except videos, audio and photos.',
  },
] as const;

export function ExportScreen(): ReactNode {
  const { exportSharer, clock } = useServices();
  const { apiClient, syncClient } = useAccount();
  const pictureHeight = useIsShortWindow() ? 120 : 180;
  const [format, setFormat] = useState<ExportFormat>('csv');
  const dataExport = useMutation({
    async mutationFn() {
      await syncClient.syncNow();
      const { content } = await apiClient.callEndpoint(exportDataEndpoint, { format });
      const fileName = `golf-improvement-${toCalendarDate(clock.getNow())}.${format}`;
      await exportSharer.shareExport({ fileName, format, content });
    },
  });

  const footer = (
    <>
      {dataExport.isError && <Notice tone="error" message={getErrorMessage(dataExport.error)} />}
      <Button
        icon={Share}
        label="Export"
        isLoading={dataExport.isPending}
        onPress={() => dataExport.mutate()}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Export your data" />} footer={footer}>
      <Text role="heading" variant="title">
        Your golf is yours to keep
      </Text>
      <Column role="radiogroup" aria-label="What to export" gap={10}>
        {FORMAT_OPTIONS.map((option) => (
          <Row key={option.format}>
            <PictureTile
              title={option.title}
              description={option.description}
              picture={<Illustration name={option.illustration} style={{ height: pictureHeight }} />}
              pictureHeight={pictureHeight}
              isSelected={option.format === format}
              onPress={() => setFormat(option.format)}
            />
          </Row>
        ))}
      </Column>
    </Screen>
  );
}
