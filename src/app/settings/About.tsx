import type { ReactElement } from 'react';
import { appConfig } from '../../config/appConfig';
import { credits } from '../../constants/words/credits';
import { settingsWords as words } from '../../constants/words/settings';
import { dateLabel } from '../../domain/dateLabels';
import { usePackInfo } from '../../hooks/usePackInfo';
import { SettingsGroup, SettingsRow } from './SettingsGroup';

export function About(): ReactElement {
  const pack = usePackInfo();
  return (
    <>
      <SettingsGroup title={words.content}>
        <SettingsRow title={words.appVersion} detail={appConfig.version} />
        <SettingsRow title={words.contentVersion} detail={pack?.version} />
        <SettingsRow
          title={words.dates}
          detail={
            pack &&
            words.dateRange(dateLabel(pack.firstDate), dateLabel(pack.lastDate))
          }
        />
      </SettingsGroup>
      <SettingsGroup title={words.credits}>
        {credits.map(credit => (
          <SettingsRow key={credit.title} {...credit} />
        ))}
      </SettingsGroup>
    </>
  );
}
