/** An index of ids by group, where each id is in one group at most. */
export class Grouping {
  private readonly members = new Map<string, Set<string>>();
  private readonly groups = new Map<string, string | undefined>();

  place(id: string, group: string | undefined): void {
    const before = this.groups.get(id);
    if (before === group) return;
    if (before !== undefined) this.members.get(before)?.delete(id);
    if (group !== undefined) this.members.set(group, (this.members.get(group) ?? new Set<string>()).add(id));
    this.groups.set(id, group);
  }

  groupOf(id: string): string | undefined {
    return this.groups.get(id);
  }

  membersOf(group: string): string[] {
    return [...(this.members.get(group) ?? [])];
  }

  sizeOf(group: string): number {
    return this.members.get(group)?.size ?? 0;
  }
}
