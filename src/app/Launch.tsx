import {useEffect, useState} from 'react';
import {Provider} from 'react-redux';
import {Spinner} from 'components/Spinner';
import {selectHabits} from 'data/career/selectors';
import type {Opening} from 'data/openStore';
import {PATIENCE_MS} from 'data/storage/watchedDisk';
import {t} from 'i18n';
import {RecoveryScene} from 'scenes/recovery';
import {DiscardNotice} from './DiscardNotice';
import type {Launcher} from './launcher';
import {Navigator} from './Navigator';
import {WriteAlert} from './WriteAlert';

/** The app once its history is open, and the recovery screen if it is not. */
export function Launch({launcher}: {launcher: Launcher}) {
  const [attempt, setAttempt] = useState(launcher.current);
  const [opening, setOpening] = useState<Opening | null>(null);
  useEffect(() => {
    let isWanted = true;
    // A disk that answers after this still opens the app.
    const timer = setTimeout(
      () => setOpening({status: 'unreadable'}),
      PATIENCE_MS,
    );
    attempt.then(outcome => {
      clearTimeout(timer);
      if (isWanted) {
        setOpening(outcome);
      }
    });
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [attempt]);

  useEffect(() => {
    if (opening?.status === 'open') {
      opening.verify().then(fault =>
        // Counted now, the match form's defaults are ready for its first tap.
        fault ? setOpening(fault) : selectHabits(opening.store.getState()),
      );
    }
  }, [opening]);

  const onReopen = (open?: () => Promise<Opening>) => {
    setAttempt(launcher.reopen(open));
    setOpening(null);
  };

  if (!opening) {
    return <Spinner label={t('common.loading')} />;
  }
  return opening.status === 'open' ? (
    <Provider store={opening.store}>
      <WriteAlert />
      <DiscardNotice />
      <Navigator />
    </Provider>
  ) : (
    <RecoveryScene fault={opening} onReopen={onReopen} />
  );
}
