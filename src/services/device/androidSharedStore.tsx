import { requestWidgetUpdate } from 'react-native-android-widget';
import { succeed } from '../../domain/result';
import { renderVowWidget } from '../../widget/VowWidget';
import { buildMessageModel, buildWidgetModel, type WidgetModel } from '../../widget/widgetModel';
import type { SharedStore, SharedStoreResult } from '../types/sharedStore';
import { captureFailure } from './captureFailure';

/** The widget's `name` in app.json. */
const WIDGET_NAME = 'Vow';

const drawWidgets = (model: WidgetModel): Promise<SharedStoreResult> =>
  captureFailure('sharedStoreFailed', () =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widgetInfo) => renderVowWidget(model, widgetInfo),
    }),
  );

/** The widget's task calls the store directly, so no snapshot is stored and there are no events. */
export const createAndroidSharedStore = (): SharedStore => ({
  writeSnapshot: (snapshot) => {
    // The timeline starts on the date on which the snapshot was built.
    const [today] = snapshot.timeline;
    return drawWidgets(today ? buildWidgetModel(snapshot, today.date) : buildMessageModel('noVow'));
  },
  clear: () => drawWidgets(buildMessageModel('noVow')),
  readEvents: async () => succeed([]),
  deleteEvents: async () => succeed(),
  onEvent: () => undefined,
});
