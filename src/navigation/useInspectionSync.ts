export function useInspectionSync(): void {}
