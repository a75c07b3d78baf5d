export { describeProduct, genericNameOf, type ProductDescription } from './describe-product';
export { partsOfName } from './name-parts';
export { createResolver } from './resolver';
export { ingredientIdOf } from './salts';
export * from './types';
