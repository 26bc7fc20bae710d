import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandHeader } from '../../components/BrandHeader';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Divider } from '../../components/Divider';
import { useServices } from '../../context/ServicesContext';
import { useStrings } from '../../hooks/useStrings';
import { helpStrings } from '../../localization/strings/help';
import { CREDITS } from './credits';

export function AboutTab(): ReactElement {
  const strings = useStrings(helpStrings);
  const { system } = useServices();
  return (
    <>
      <Card>
        <BrandHeader subtitle={strings.formatVersion(system.getAppVersion())} />
        <AppText color="secondaryText">{strings.summary}</AppText>
      </Card>
      <Card>
        <CardHeader icon="heart" tint="red" title={strings.creditsTitle} />
        {CREDITS.map(({ source, use, license }) => (
          <Fragment key={source}>
            <Divider />
            <View accessible>
              <AppText>{source}</AppText>
              <AppText variant="caption" color="secondaryText">
                {strings.creditUses[use]}
                {license && ` · ${license}`}
              </AppText>
            </View>
          </Fragment>
        ))}
      </Card>
    </>
  );
}
