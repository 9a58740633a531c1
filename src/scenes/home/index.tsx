import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {played} from 'core/stats/rates';
import {DisciplineRates} from 'features/figures/DisciplineRates';
import {FigureScope, NothingInScope} from 'features/filters/FigureScope';
import {t} from 'i18n';
import {BackupReminder} from './BackupReminder';
import {Breakdown} from './Breakdown';
import {Drafts} from './Drafts';
import {Footer} from './Footer';
import {NextMatch} from './NextMatch';
import {RecordsCard} from './RecordsCard';
import {Tiles} from './Tiles';
import {useHome} from './useHome';
import {WeeklyTrend} from './WeeklyTrend';
import {Welcome} from './Welcome';
import {SoloSwitch, WinRateCard} from './WinRateCard';

export function HomeScene() {
  const home = useHome();
  const {overview, isEmpty} = home;
  const hasResults = played(home.overall) > 0;

  return (
    <Screen
      title={t('home.title')}
      actions={
        <IconButton
          label={t('settings.title')}
          icon="cog-outline"
          onPress={home.onOpenSettings}
        />
      }
      footer={<Footer />}>
      <ScrollArea key={String(isEmpty)} isReadOnly>
        <Drafts />
        {!isEmpty && <FigureScope />}
        {hasResults && (
          <>
            <WinRateCard {...home} />
            <Tiles overview={overview} />
          </>
        )}
        <NextMatch />
        <BackupReminder />
        {hasResults ? (
          <>
            <RecordsCard overview={overview} />
            <Breakdown {...home} />
            <WeeklyTrend {...home} />
            <DisciplineRates results={overview.byDiscipline} />
          </>
        ) : isEmpty ? (
          <Welcome />
        ) : (
          <>
            {home.hasSolo && <SoloSwitch {...home} />}
            <NothingInScope />
          </>
        )}
      </ScrollArea>
    </Screen>
  );
}
