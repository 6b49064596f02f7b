import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Centred } from '../components/app/Centred';
import { Notice, Text } from '../components/kit';
import { t } from '../i18n';

interface Props {
  names: string[];
}

export function UnsetScreen({ names }: Props) {
  return (
    <SafeAreaProvider>
      <Centred>
        <Text role="heading" centred>
          {t('common.unsetTitle')}
        </Text>
        <Notice tone="danger" text={t('common.unsetBody', { names: names.join(', ') })} />
      </Centred>
    </SafeAreaProvider>
  );
}
