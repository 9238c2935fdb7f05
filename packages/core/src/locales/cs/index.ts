import accounts from './accounts.json' with { type: 'json' };
import attendance from './attendance.json' with { type: 'json' };
import billing from './billing.json' with { type: 'json' };
import chat from './chat.json' with { type: 'json' };
import children from './children.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import contacts from './contacts.json' with { type: 'json' };
import deletion from './deletion.json' with { type: 'json' };
import events from './events.json' with { type: 'json' };
import gallery from './gallery.json' with { type: 'json' };
import gradebook from './gradebook.json' with { type: 'json' };
import institution from './institution.json' with { type: 'json' };
import media from './media.json' with { type: 'json' };
import monthSheet from './month-sheet.json' with { type: 'json' };
import newsfeed from './newsfeed.json' with { type: 'json' };
import notifications from './notifications.json' with { type: 'json' };
import operations from './operations.json' with { type: 'json' };
import reports from './reports.json' with { type: 'json' };
import requests from './requests.json' with { type: 'json' };
import rosterImport from './roster-import.json' with { type: 'json' };
import staff from './staff.json' with { type: 'json' };
import sync from './sync.json' with { type: 'json' };
import timetable from './timetable.json' with { type: 'json' };
import today from './today.json' with { type: 'json' };

export default [
  accounts,
  attendance,
  billing,
  chat,
  children,
  common,
  contacts,
  deletion,
  events,
  gallery,
  gradebook,
  institution,
  media,
  monthSheet,
  newsfeed,
  notifications,
  operations,
  reports,
  requests,
  rosterImport,
  staff,
  sync,
  timetable,
  today,
] as const;
