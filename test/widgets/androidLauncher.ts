import { randomUUID } from 'node:crypto';
import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { createFakeWidgetBridge } from '../../dev/widgets/fakeWidgetBridge';
import { createAndroidWidgetBridge } from '../../src/widgets/androidWidgetBridge';
import type { WidgetName } from '../../src/widgets/widgetKinds';
import { createWidgetTaskHandler } from '../../src/widgets/widgetTaskHandler';
import { createWidgetDevice } from './widgetDevice';

/** A node of the tree that the library sends to its native module. */
interface NativeNode {
  props: Pick<WidgetTaskHandlerProps, 'clickAction' | 'clickActionData'> & {
    text?: string;
    accessibilityLabel?: string;
    backgroundColor?: string;
  };
  children?: NativeNode[];
}

type NativeTrees = Record<'light' | 'dark', NativeNode>;

const SCREEN_INFO = { screenHeightDp: 844, screenWidthDp: 390, density: 3, densityDpi: 480 };

function listNodes(node: NativeNode): NativeNode[] {
  return [node, ...(node.children ?? []).flatMap(listNodes)];
}

/**
 * Places one widget, and runs the real handler, bridge and library on it. The test file replaces
 * the library's native module with an object, and passes it here to be filled in.
 */
export async function createAndroidLauncher(
  nativeModule: object,
  widgetName: WidgetName,
  options: Parameters<typeof createWidgetDevice>[0] = {},
) {
  const widgetInfo = { widgetName, widgetId: 7, width: 340, height: 170, screenInfo: SCREEN_INFO };
  let drawnTrees: NativeTrees | undefined;
  Object.assign(nativeModule, {
    getWidgetInfo: async (name: string) => (name === widgetName ? [widgetInfo] : []),
    drawWidgetById: (trees: NativeTrees) => void (drawnTrees = trees),
  });

  const widgetBridge = createAndroidWidgetBridge(createFakeWidgetBridge().inbox);
  const device = await createWidgetDevice({ ...options, widgetBridge });
  const flushSideEffects = jest.fn(async () => {});
  const handleTask = createWidgetTaskHandler({
    ...device,
    flushSideEffects,
    start: async () => {},
  });

  function getTrees() {
    if (drawnTrees === undefined) throw new Error(`${widgetName} has not been drawn`);
    return drawnTrees;
  }

  function sendAction(widgetAction: WidgetTaskHandlerProps['widgetAction'], click = {}) {
    return handleTask({ widgetInfo, widgetAction, renderWidget: jest.fn(), ...click });
  }

  function getProps(accessibilityLabel: string) {
    const node = listNodes(getTrees().light).find(
      ({ props }) => props.accessibilityLabel === accessibilityLabel,
    );
    if (node === undefined) throw new Error(`No view has the label "${accessibilityLabel}"`);
    return node.props;
  }

  /** Returns a tap's task data, with the `tapId` that `TapIdWidgetProvider.kt` adds. */
  function createClick(accessibilityLabel: string) {
    const { clickAction, clickActionData } = getProps(accessibilityLabel);
    return { clickAction, clickActionData: { ...clickActionData, tapId: randomUUID() } };
  }

  return {
    ...device,
    widgetId: widgetInfo.widgetId,
    flushSideEffects,
    getTrees,
    getProps,
    createClick,
    sendAction,
    getTexts: () => listNodes(getTrees().light).flatMap(({ props }) => props.text ?? []),
    tap: (accessibilityLabel: string) =>
      sendAction('WIDGET_CLICK', createClick(accessibilityLabel)),
  };
}
