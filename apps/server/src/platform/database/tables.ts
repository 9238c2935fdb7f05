import type { Language } from '@rollbook/core/locales/languages';
import type { LocalDate } from '@rollbook/core/shared/dates';
import type { Role } from '@rollbook/core/staff/schema';
import type { Generated } from 'kysely';

/** SQLite binds no booleans, so both engines store 0 and 1. Instants are ISO text, and lists are JSON text. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** A row that belongs to an institution, and so is reached through a `Scope`. */
export interface Owned {
  institutionId: string;
}

/** The tables that every feature builds on. A feature adds its own by declaration merging, beside its migration. */
export interface Tables {
  users: {
    id: string;
    email: string;
    name: string;
    passwordHash: string | null;
    language: Language;
    createdAt: string;
  };
  sessions: { id: string; userId: string; refreshHash: string; expiresAt: string };
  accessTokens: { hash: string; sessionId: string; expiresAt: string };
  /** One-use links. `makerMemberId` is null for those that no manager made. */
  links: {
    hash: string;
    purpose: 'invite' | 'signUp' | 'reset';
    memberId: string | null;
    userId: string | null;
    makerMemberId: string | null;
    expiresAt: string;
  };
  institutions: { id: string; name: string; currency: string; enabledModules: string; createdAt: string };
  locations: Owned & {
    id: string;
    name: string;
    timeZone: string;
    country: string | null;
    openWeekdays: string;
    earlierWeekdays: string;
  };
  closures: Owned & { id: string; locationId: string; from: LocalDate; to: LocalDate; name: string };
  members: Owned & {
    id: string;
    userId: string | null;
    email: string;
    role: Role;
    locationIds: string;
    status: 'invited' | 'active' | 'removed';
  };
  classes: Owned & { id: string; locationId: string; name: string; archived: Flag; version: number };
  classTeachers: Owned & { classId: string; memberId: string };
  slots: Owned & {
    id: string;
    classId: string;
    weekday: number;
    startTime: string;
    endTime: string;
    subject: string;
    teacherId: string | null;
    remoteUrl: string | null;
    /** A removed slot stays for the sake of its attendance records and the calendar's past. */
    removed: Flag;
    /** The first and last day on which the lesson stood like this. A removed slot without a last day is on no calendar. */
    since: LocalDate | null;
    until: LocalDate | null;
    /** Set on a removed copy that keeps what this slot said before an edit. */
    copyOf: string | null;
  };
  /** `classId` is the class of the latest enrolment. */
  children: Owned & {
    id: string;
    classId: string;
    firstName: string;
    lastName: string;
    birthDate: LocalDate;
    /** The child waits to be erased. */
    hidden: Generated<Flag>;
    careNote: Generated<string | null>;
    bookings: Generated<string>;
  };
  enrolments: Owned & { childId: string; classId: string; from: LocalDate; to: LocalDate | null };
  parents: Owned & {
    id: string;
    name: string;
    email: string | null;
    phone: string | null;
    language: Language;
    inviteStatus: 'pending' | 'accepted';
    linkHash: string | null;
    /** The manager who copied the link. Null for a link that only the parent's mailbox has seen. */
    linkMakerId: string | null;
  };
  childParents: Owned & { childId: string; parentId: string; position: number };
  /** Each time that the institution came back from a backup. At most one is `pending`, and shown to its managers. */
  restores: Owned & { id: string; madeAt: string; restoredAt: string; carriedOver: Flag; pending: Flag };
  outbox: {
    id: string;
    institutionId: string | null;
    channel: 'mail' | 'sms';
    /** What it is, such as `staffInvite`, and the id of the record that it is about. */
    topic: string;
    subjectId: string;
    recipient: string;
    /** JSON. Emptied once the message is sent or given up, as it may hold a link. */
    payload: string | null;
    status: 'queued' | 'sent' | 'failed';
    /** How it ended, in more detail than `status`. It also reads `unknown` while a sender has the message. */
    outcome: 'sent' | 'accepted' | 'refused' | 'expired' | 'unknown' | null;
    /** Lower goes first. */
    priority: Generated<number>;
    attempts: number;
    dueAt: string;
    createdAt: string;
  };
}

export type OwnedTable = { [Name in keyof Tables]: Tables[Name] extends Owned ? Name : never }[keyof Tables];
