import {createSelector} from '@reduxjs/toolkit';
import {selectRivalNames} from 'data/career/selectors';
import {useAppSelector} from 'data/hooks';
import {createOpponentLabel} from 'i18n/describeMatch';

export const selectOpponentLabel = createSelector(
  [selectRivalNames],
  createOpponentLabel,
);

export const useOpponentLabel = () => useAppSelector(selectOpponentLabel);
