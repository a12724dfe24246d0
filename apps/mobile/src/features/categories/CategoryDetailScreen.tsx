export function CategoryDetailScreen(): null {
  return null;
}
