// Gestures are recorded for the finger to find. Work for the UI thread is dropped.
import {isIos} from '../models';
import {EMITTER, ignoring, refusal} from './parts';

const handle = () => ({});

const WORKLETS = {
  ...ignoring(
    `createSerializableArray createSerializableBoolean createSerializableMap
    createSerializableNonWorkletFunction createSerializableNull
    createSerializableNumber createSerializableObject createSerializableRegExp
    createSerializableSet createSerializableString createSerializableUndefined
    createSerializableWorklet createShareable createSynchronizable
    getUIRuntimeHolder getUISchedulerHolder`,
    handle,
  ),
  ...ignoring(
    `loadUnpackersWithCode registerCustomSerializable scheduleOnUI runOnUISync
    scheduleOnRuntimeWithId synchronizableGetDirty synchronizableSetDirty
    getStaticFeatureFlag`,
  ),
};

const REANIMATED = ignoring(
  `registerEventHandler unregisterEventHandler getStaticFeatureFlag
  setDynamicFeatureFlag markNodeAsRemovable unmarkNodeAsRemovable
  setCSSEventHandler`,
);

const ANIMATED = {
  ...EMITTER,
  ...ignoring(
    `startOperationBatch finishOperationBatch createAnimatedNode dropAnimatedNode
    connectAnimatedNodes disconnectAnimatedNodes connectAnimatedNodeToView
    disconnectAnimatedNodeFromView addAnimatedEventToView
    removeAnimatedEventFromView restoreDefaultValues getValue
    startListeningToAnimatedNodeValue stopListeningToAnimatedNodeValue`,
  ),
};

export function animationModules({engine: {globals}, screen: {gestures}}) {
  return {
    [isIos ? 'NativeAnimatedTurboModule' : 'NativeAnimatedModule']: ANIMATED,
    WorkletsModule: {
      ...ignoring('start'),
      installTurboModule: () =>
        Boolean((globals.__workletsModuleProxy = WORKLETS)),
    },
    ReanimatedModule: {
      installTurboModule: () =>
        Boolean((globals.__reanimatedModuleProxy = REANIMATED)),
    },
    RNGestureHandlerModule: {
      ...ignoring(
        'flushOperations handleSetJSResponder handleClearJSResponder',
      ),
      install: () => true,
      createGestureHandler(kind, tag, config) {
        if (gestures.has(tag)) {
          throw refusal(`Handler with tag ${tag} already exists`);
        }
        gestures.set(tag, {kind, tag, config});
      },
      attachGestureHandler(tag, viewTag) {
        gestures.get(tag).viewTag = viewTag;
      },
      updateGestureHandler(tag, config) {
        Object.assign(gestures.get(tag) ?? {}, {config});
      },
      dropGestureHandler: tag => gestures.delete(tag),
    },
  };
}
