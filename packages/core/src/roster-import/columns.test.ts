import { expect, it } from 'vitest';
import { suggestRoles } from './columns';

/** Roles in short: `1.email` is the first contact's, and `-` is a column left out. */
const rolesOf = (line) =>
  suggestRoles(line.split(';'), [], true)
    .map((role) => role?.replace('parent', '') ?? '-')
    .join(' ');

it.each([
  ["First name;Last name;Child's name;Born", '- - fullName birthDate'],
  ["Child's name;Surname", 'firstName lastName'],
  [
    "Child's Name;D.O.B.;Room;Parent/Guardian;E-mail Address;Contact Number",
    'fullName birthDate className 1.name 1.email 1.phone',
  ],
  [
    'Surname;Name;Date of birth (dd/mm/yyyy);Place of birth;Class teacher;Mother tongue',
    'lastName firstName birthDate - - -',
  ],
  [
    'studentFirstName;STUDENTLASTNAME;dateofbirth;guardianemail;Student Email',
    'firstName lastName birthDate 1.email -',
  ],
  ['Student Number;Legal First Name;Middle Name;Preferred name;Family Name;Grade', '- firstName - - lastName -'],
  ['Name;Email;Parent;Parent email;Doctor phone;Phone (doctor)', 'fullName - 1.name 1.email - -'],
  ['Phone;Email;Guardian;Last;First', '1.phone 1.email 1.name lastName firstName'],
  ['Pupil;Mother;Father;Email;Email', 'fullName 1.name 2.name 1.email 2.email'],
  ['Child;Mum;Home phone;Mobile;Dad;Mobile', 'fullName 1.name 1.otherPhone 1.phone 2.name 2.phone'],
  ['Child;Parent 1;Parent 2;Phone 1;Phone 2;Email 2', 'fullName 1.name 2.name 1.phone 2.phone 2.email'],
  ['Child;Parent;Phone;Phone 2', 'fullName 1.name 1.phone 1.secondPhone'],
  ['Child;Parent name;Parent phone;Guardian name;Guardian phone', 'fullName 1.name 1.phone 2.name 2.phone'],
  [
    'Child;Primary contact;Primary contact cell;Emergency contact;Emergency phone',
    'fullName 1.name 1.phone 2.name 2.phone',
  ],
  [
    'First name;Last name;Born;First name;Last name;Email',
    'firstName lastName birthDate 1.firstName 1.lastName 1.email',
  ],
  [
    'Poř. č.;Příjmení a jméno dítěte;Dat. nar.;Rodné číslo;Oddělení;Zák. zástupce;Tel. číslo',
    '- fullName birthDate - className 1.name 1.phone',
  ],
  [
    'JMENO;PRIJMENI;NAROZEN/A;Jméno matky;Telefon na matku;Jméno otce;E-mail otce',
    'firstName lastName birthDate 1.name 1.phone 2.name 2.email',
  ],
  [
    'Žák;1. zákonný zástupce;ZZ1 e-mail;2. zákonný zástupce;ZZ2_mobil;Třídní učitel',
    'fullName 1.name 1.email 2.name 2.phone -',
  ],
  [
    'Vezetéknév;Utónév;Szül. dátum;Születési hely;Anyja születési neve;Osztály',
    'lastName firstName birthDate - - className',
  ],
  [
    'Gyermek neve;Anyja neve;Törvényes képviselő;Telefonszám;E-mail cím;Lakcím;Csoportnév',
    'fullName - 1.name 1.phone 1.email - className',
  ],
  [
    'Επώνυμο μαθητή;Όνομα μαθητή;Ημ/νία Γέννησης;Τάξη;Τμήμα;Όνομα πατέρα;Κινητό πατέρα',
    'lastName firstName birthDate - className 1.name 1.phone',
  ],
  [
    'ΟΝΟΜ/ΝΥΜΟ;ΗΜ. ΓΕΝΝ.;Ονοματεπώνυμο κηδεμόνα;Τηλ. επικοινωνίας;Ηλεκτρονικό ταχυδρομείο',
    'fullName birthDate 1.name 1.phone 1.email',
  ],
])('maps %s', (line, roles) => expect(rolesOf(line)).toBe(roles));
