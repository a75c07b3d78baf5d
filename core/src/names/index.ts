export { describeProduct, genericNameOf, type ProductDescription } from './describe-product';
export { createResolver } from './resolver';
export { ingredientIdOf } from './salts';
export * from './types';
