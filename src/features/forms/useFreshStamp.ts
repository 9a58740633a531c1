import {useState} from 'react';
import {freshStamp} from 'data/device/thunks';
import {useAppDispatch} from 'data/hooks';

/** The id and time for the record that this screen may create. */
export function useFreshStamp() {
  const dispatch = useAppDispatch();
  return useState(() => dispatch(freshStamp()))[0];
}
