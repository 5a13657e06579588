import type { WidgetTaskHandler } from 'react-native-android-widget';
import * as v from 'valibot';
import type { AppStore } from '../application/createAppStore';
import { buildSnapshot } from '../application/sync/buildSnapshot';
import { findDayEntry } from '../domain/vowRecord';
import { ANSWER_CLICK_ACTION, answerClickSchema, type AnswerClick } from './answerClick';
import { renderVowWidget } from './VowWidget';
import {
  applyTapOutcome,
  buildMessageModel,
  buildWidgetModel,
  type WidgetModel,
} from './widgetModel';

const buildCurrentModel = (store: AppStore): WidgetModel => {
  const state = store.getState();
  if (state.loadStatus !== 'ready') return buildMessageModel('loadFailed');
  return buildWidgetModel(buildSnapshot(state, [], state.now), state.now.date);
};

const refreshModel = async (store: AppStore): Promise<WidgetModel> => {
  await store.actions.refresh();
  return buildCurrentModel(store);
};

const saveAnswer = async (
  store: AppStore,
  { vowId, date, result }: AnswerClick,
): Promise<WidgetModel> => {
  await store.actions.answerFromWidget(vowId, date, result);
  // The record decides, because the merge drops an answer outside its window without an error.
  const record = store.getState().records.get(vowId);
  const isSaved = record !== undefined && findDayEntry(record, date)?.result === result;
  return applyTapOutcome(buildCurrentModel(store), { date, result, isSaved });
};

/** Returns the handler of the headless task, which shares `store` with the app if it is running. */
export const createWidgetTaskHandler =
  (store: AppStore): WidgetTaskHandler =>
  async ({ widgetAction, widgetInfo, clickAction, clickActionData, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const isAnswer =
      clickAction === ANSWER_CLICK_ACTION && v.is(answerClickSchema, clickActionData);
    const model = isAnswer ? await saveAnswer(store, clickActionData) : await refreshModel(store);
    renderWidget(renderVowWidget(model, widgetInfo));
  };
