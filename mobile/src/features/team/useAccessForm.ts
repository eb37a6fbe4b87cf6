import { zodResolver } from '@hookform/resolvers/zod';
import { ROLES, type Access } from '@loafbook/core/permissions';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { allowBlank } from '../shared/fieldSchemas';

/** The picker's value for a null `outletId`. */
export const NO_OUTLET = '';

const accessFormSchema = z.object({ role: z.enum(ROLES), outletId: allowBlank(z.string()) });

export type AccessForm = UseFormReturn<z.input<typeof accessFormSchema>, unknown, Access>;

export function useAccessForm({ role, outletId }: Access): AccessForm {
  return useForm({
    resolver: zodResolver(accessFormSchema),
    defaultValues: { role, outletId: outletId ?? NO_OUTLET },
  });
}
