import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { WrappingRow } from '../../components/WrappingRow';
import { useStrings } from '../../hooks/useStrings';
import { navigationStrings } from '../../localization/strings/navigation';
import { setupStrings } from '../../localization/strings/setup';
import { useDrawerNavigation } from '../../navigation/routes';
import { createThemedStyles } from '../../styles/createThemedStyles';

export function SetupDoneBanner(): ReactElement {
  const styles = useStyles();
  const strings = useStrings(setupStrings);
  const { screenTitles } = useStrings(navigationStrings);
  const navigation = useDrawerNavigation();
  return (
    <Card aria-live="polite" style={styles.banner}>
      <WrappingRow
        textKind="sentence"
        leading={<Icon name="checkmark-circle" size={32} color="onPrimary" />}
        trailing={
          <Button
            variant="onSuccess"
            label={screenTitles.TryIt}
            onPress={() => navigation.navigate('TryIt')}
          />
        }
      >
        <AppText variant="heading" color="onPrimary" role="heading">
          {strings.doneTitle}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {strings.doneMessage}
        </AppText>
      </WrappingRow>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: { backgroundColor: colors.successFill },
}));
