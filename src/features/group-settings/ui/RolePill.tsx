import type { Role } from '@domain/group';
import { Pill } from '@/shared/ui';

export function RolePill({ role }: { role: Role }) {
  if (role === 'member') return null;
  return role === 'creator' ? (
    <Pill label="Creator" hue="orange" />
  ) : (
    <Pill label="Admin" hue="blue" />
  );
}
