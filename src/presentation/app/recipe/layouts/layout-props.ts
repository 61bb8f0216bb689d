import type { ReactNode } from 'react';
import type { Recipe } from '@domain/recipe/recipe';

/** The sections that each layout arranges. */
export interface RecipeLayoutProps {
  recipe: Recipe;
  headerActions: ReactNode;
  overview: ReactNode;
  ingredients: ReactNode;
  steps: ReactNode;
  footer: ReactNode;
}
