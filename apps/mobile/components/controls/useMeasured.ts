export { useMeasured } from '@/lib/hooks/useMeasured';
