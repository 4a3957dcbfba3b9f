export { EditCategoryScreen as default } from '@/features/categories/category-editor';
