import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { NewPinEntry } from '../client-mode/NewPinEntry';
import { useGetRetailerQuery } from '../settings/retailerEndpoints';
import { BrandedLayout } from './BrandedLayout';
import { StoreSetupForm } from './StoreSetupForm';

/** Store details are saved before the PIN step, so an interrupted setup resumes with them. */
export function SetupScreen({ onComplete }: { onComplete(): void }): ReactElement {
  const { t } = useTranslation();
  const { data: retailer, isLoading } = useGetRetailerQuery();
  const [step, setStep] = useState<1 | 2>(1);
  return (
    <BrandedLayout isBannerHidden={step === 2}>
      <Text variant="overline" colour="secondaryText" isCentred={step === 2}>
        {t('auth.setup.step', { current: step, total: 2 })}
      </Text>
      {step === 1 && !isLoading && (
        <StoreSetupForm retailer={retailer ?? null} onSaved={() => setStep(2)} />
      )}
      {step === 2 && (
        <NewPinEntry
          cancelLabel={t('common.back')}
          onSaved={onComplete}
          onCancel={() => setStep(1)}
        />
      )}
    </BrandedLayout>
  );
}
