import type { Recognised, Resolver } from '@medq/core';

/** The name to keep for a product. It says the route where the bare name would be read as another. */
export function nameFor(
  resolver: Resolver,
  { displayName, product }: Pick<Recognised, 'displayName' | 'product'>,
): string {
  const bare = resolver.resolve(displayName);
  const isAnotherRoute = bare.status === 'recognised' && bare.product.route !== product.route;
  return isAnotherRoute
    ? `${displayName} (${product.route === 'mouth' ? 'mouth rinse' : product.route})`
    : displayName;
}
