/** Members in named rooms, so that those of one room are found without a walk over all of them. */
export class Rooms<Member> {
  private readonly roomsOf = new Map<Member, string[]>();
  private readonly members = new Map<string, Set<Member>>();

  /** Puts the member in these rooms and in no others. */
  place(member: Member, rooms: string[]) {
    this.remove(member);
    this.roomsOf.set(member, rooms);
    for (const room of rooms) this.members.set(room, (this.members.get(room) ?? new Set()).add(member));
  }

  remove(member: Member) {
    for (const room of this.roomsOf.get(member) ?? []) {
      const others = this.members.get(room);
      if (others?.delete(member) && others.size === 0) this.members.delete(room);
    }
    this.roomsOf.delete(member);
  }

  has(room: string, member: Member): boolean {
    return this.members.get(room)?.has(member) ?? false;
  }

  in(room: string): Member[] {
    return [...(this.members.get(room) ?? [])];
  }

  everyone(): Member[] {
    return [...this.roomsOf.keys()];
  }
}
