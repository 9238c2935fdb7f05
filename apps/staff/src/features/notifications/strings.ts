import { defineStrings } from '@rollbook/core/shared/strings';

export const notificationStrings = defineStrings('notifications', {
  title: { en: 'Notifications', el: 'Ειδοποιήσεις', cs: 'Oznámení', hu: 'Értesítések' },
  choice: {
    en: 'Notify me on this device',
    el: 'Ειδοποιήσεις σε αυτή τη συσκευή',
    cs: 'Upozorňovat na tomto zařízení',
    hu: 'Értesítések ezen az eszközön',
  },
  scope: {
    en: 'Absence requests, messages and emergencies, while Rollbook is open',
    el: 'Αιτήματα απουσίας, μηνύματα και έκτακτες ανάγκες, όσο το Rollbook είναι ανοιχτό',
    cs: 'Omluvenky, zprávy a naléhavé situace, dokud je Rollbook otevřený',
    hu: 'Hiányzási kérelmek, üzenetek és vészhelyzetek, amíg a Rollbook nyitva van',
  },
  denied: {
    en: 'Notifications are blocked on this device',
    el: 'Οι ειδοποιήσεις είναι αποκλεισμένες σε αυτή τη συσκευή',
    cs: 'Oznámení jsou na tomto zařízení zakázána',
    hu: 'Az értesítések le vannak tiltva ezen az eszközön',
  },
  deniedInBrowser: {
    en: "Notifications are blocked. Allow them in the browser's site settings, beside the address",
    el: 'Οι ειδοποιήσεις είναι αποκλεισμένες. Επιτρέψτε τις από τις ρυθμίσεις ιστοτόπου, δίπλα στη διεύθυνση',
    cs: 'Oznámení jsou zakázána. Povolte je v nastavení webu vedle adresního řádku',
    hu: 'Az értesítések le vannak tiltva. Engedélyezze őket a webhely beállításainál, a címsor mellett',
  },
  unsupported: {
    en: 'This browser cannot show notifications',
    el: 'Αυτό το πρόγραμμα περιήγησης δεν εμφανίζει ειδοποιήσεις',
    cs: 'Tento prohlížeč neumí zobrazovat oznámení',
    hu: 'Ez a böngésző nem tud értesítéseket megjeleníteni',
  },
  'absence.requested': {
    en: 'New absence request',
    el: 'Νέο αίτημα απουσίας',
    cs: 'Nová omluvenka',
    hu: 'Új hiányzási kérelem',
  },
  'message.new': { en: 'New message', el: 'Νέο μήνυμα', cs: 'Nová zpráva', hu: 'Új üzenet' },
  'thread.urgent': { en: 'Emergency', el: 'Έκτακτη ανάγκη', cs: 'Naléhavá situace', hu: 'Vészhelyzet' },
});
