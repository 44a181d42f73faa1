/** Shared by the database and file stand-ins, whose writes fail while `isFull` is set. */
export interface Disk {
  isFull: boolean;
}

export function assertFreeSpace(disk: Disk): void {
  if (disk.isFull) throw new Error('database or disk is full');
}
