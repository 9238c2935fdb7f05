import mail from './mail.json' with { type: 'json' };
import parentPage from './parent-page.json' with { type: 'json' };

export default [mail, parentPage] as const;
