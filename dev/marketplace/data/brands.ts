export const BRAND_TITLES = `
  & Other Stories, Abercrombie & Fitch, adidas, AllSaints, American Eagle, Arket, Armani, ASOS, Banana Republic,
  Barbour, Benetton, Bershka, Boden, Boohoo, Bonprix, Burberry, C&A, Calvin Klein, Calvin Klein Jeans, Camaïeu,
  Carhartt, Carter's, Celio, Champion, Columbia, Converse, COS, Cubus, Decathlon, Desigual, Dickies, Diesel, Disney,
  Divided, Dr. Martens, Dressmann, Esprit, Etam, F&F, Fila, Forever 21, Fred Perry, Fruit of the Loom, G-Star, Gant,
  Gap, George, Gildan, Gina Tricot, Guess, H&M, Hollister, Hugo Boss, Jack & Jones, KappAhl, Kiabi, Lacoste,
  LC Waikiki, Lee, Levi's, Lindex, Lululemon, Maje, Mango, Marks & Spencer, Massimo Dutti, Michael Kors, Monki,
  Mothercare, Name It, New Balance, New Look, Next, Nike, Old Navy, Only, Only & Sons, Patagonia, Petit Bateau,
  Primark, Promod, Pull&Bear, Puma, Ralph Lauren, Reebok, Reserved, River Island, s.Oliver, Sandro, Sézane, Shein,
  Stradivarius, Superdry, Ted Baker, The North Face, Timberland, Tom Tailor, Tommy Hilfiger, Topshop, Under Armour,
  Uniqlo, Vans, Vero Moda, Vila, Weekday, Wrangler, Zara, Zara Home
`
  .split(',')
  .map((title) => title.trim());
