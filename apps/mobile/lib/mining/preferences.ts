import { z } from 'zod';
import { definePreference } from '@/lib/db/preferences';

export const rockPreference = definePreference('miningRock', z.string(), 'quantainium');
