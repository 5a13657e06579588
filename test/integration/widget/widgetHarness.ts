import { AppRegistry } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { createAppStore } from '../../../src/application/createAppStore';
import { createAndroidSharedStore } from '../../../src/services/device/androidSharedStore';
import { createWidgetTaskHandler } from '../../../src/widget/widgetTaskHandler';
import { createRecord } from '../../support/builders';
import { createTestServices, type TestSetup } from '../../support/testServices';

// Only the native module is replaced. The library's task registration and tree builder run.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({ AndroidWidget: {} }));
const { AndroidWidget } = jest.requireMock(
  'react-native-android-widget/lib/commonjs/AndroidWidget',
);

const listNodes = (node) => [node, ...node.children.flatMap(listNodes)];

/** Returns a home screen with one widget, and an app process that has not loaded its data. */
export const createHomeScreen = (setup: TestSetup = {}, size = { width: 250, height: 190 }) => {
  const services = createTestServices({ records: [createRecord()], ...setup });
  const widgetInfo = { widgetName: 'Vow', widgetId: 1, ...size };
  const drawWidgetById = jest.fn();
  Object.assign(AndroidWidget, {
    drawWidgetById,
    getWidgetInfo: async (widgetName) => (widgetName === 'Vow' ? [widgetInfo] : []),
  });

  const store = createAppStore({ ...services, sharedStore: createAndroidSharedStore() });
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  registerWidgetTaskHandler(createWidgetTaskHandler(store));
  const headlessTask = registerTask.mock.lastCall[1]();

  const getImage = () => drawWidgetById.mock.lastCall[0];
  const listProps = () => listNodes(getImage().light).map(({ props }) => props);
  const runTask = (widgetAction, extras = {}) =>
    headlessTask({ ...widgetInfo, widgetAction, ...extras });

  return {
    services,
    store,
    nativeModule: AndroidWidget,
    getImage,
    runTask,
    listTexts: () => listProps().flatMap(({ text }) => text ?? []),
    listLabels: () => listProps().flatMap(({ accessibilityLabel }) => accessibilityLabel ?? []),
    tapButton: (name) => {
      const { clickAction, clickActionData } = listProps().find(({ accessibilityLabel }) =>
        accessibilityLabel?.startsWith(`${name}, `),
      );
      return runTask('WIDGET_CLICK', {
        clickAction,
        clickActionData: JSON.stringify(clickActionData),
      });
    },
  };
};

export const addWidget = async (...parameters: Parameters<typeof createHomeScreen>) => {
  const homeScreen = createHomeScreen(...parameters);
  await homeScreen.runTask('WIDGET_ADDED');
  return homeScreen;
};
