import accounts from './accounts.json' with { type: 'json' };
import attendance from './attendance.json' with { type: 'json' };
import billing from './billing.json' with { type: 'json' };
import chat from './chat.json' with { type: 'json' };
import contacts from './contacts.json' with { type: 'json' };
import events from './events.json' with { type: 'json' };
import parentPage from './parent-page.json' with { type: 'json' };

export default [accounts, attendance, billing, chat, contacts, events, parentPage] as const;
