import { defineFaults } from '@rollbook/core/shared/faults';

export const syncFaults = defineFaults({
  storageFull: {
    status: 0,
    en: 'This device has no room left. Connect so that waiting changes can go, or free some space',
    el: 'Η συσκευή δεν έχει ελεύθερο χώρο. Συνδεθείτε για να σταλούν οι αλλαγές ή ελευθερώστε χώρο',
    cs: 'V zařízení není místo. Připojte se, aby se čekající změny odeslaly, nebo místo uvolněte',
    hu: 'Az eszközön nincs több hely. Csatlakozzon a várakozó módosítások elküldéséhez, vagy szabadítson fel helyet',
  },
  unreadableEdit: {
    status: 0,
    en: 'This version of the app cannot read a change stored on this device. Update the app to send it',
    el: 'Αυτή η έκδοση δεν μπορεί να διαβάσει μια αποθηκευμένη αλλαγή. Ενημερώστε την εφαρμογή για να σταλεί',
    cs: 'Tato verze aplikace neumí přečíst změnu uloženou v zařízení. Odešle se po aktualizaci aplikace',
    hu: 'Az alkalmazás e verziója nem tud beolvasni egy tárolt módosítást. Az elküldéséhez frissítse az alkalmazást',
  },
});
