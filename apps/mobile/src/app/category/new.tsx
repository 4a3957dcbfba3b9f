export { NewCategoryScreen as default } from '@/features/categories/category-editor';
