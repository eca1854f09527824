import { createInstance } from 'i18next';

import ask from './en/ask.json';
import attachments from './en/attachments.json';
import common from './en/common.json';
import conversation from './en/conversation.json';
import errors from './en/errors.json';
import hub from './en/hub.json';
import imports from './en/imports.json';
import insights from './en/insights.json';
import meetings from './en/meetings.json';
import notes from './en/notes.json';
import prep from './en/prep.json';
import settings from './en/settings.json';
import share from './en/share.json';
import recorder from './en/recorder.json';
import rehearsal from './en/rehearsal.json';
import tasks from './en/tasks.json';
import transcript from './en/transcript.json';

const ENGLISH = {
  ask,
  attachments,
  common,
  conversation,
  errors,
  hub,
  imports,
  insights,
  meetings,
  notes,
  prep,
  recorder,
  rehearsal,
  settings,
  share,
  tasks,
  transcript,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: ENGLISH },
  // React Native renders strings as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});
