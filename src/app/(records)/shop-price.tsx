export { ShopPriceScreen as default } from '@/features/money/shop-price-screen';
