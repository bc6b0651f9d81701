import type { Species } from './schemas/fields';
import { removeDuplicateNames } from './text';

const COMMON_BREEDS: Record<Species, string> = {
  chicken: `Ameraucana, Ancona, Andalusian, Appenzeller Spitzhauben, Araucana, Australorp,
    Ayam Cemani, Barnevelder, Barred Plymouth Rock, Belgian d’Uccle, Bielefelder,
    Black Copper Marans, Black Rock, Black Star, Bluebell, Brahma, Buckeye, Buff Orpington, Campine,
    Chantecler, Cochin, Cream Legbar, Delaware, Dominique, Dorking, Dutch Bantam, Easter Egger,
    Faverolles, Fayoumi, Frizzle, Golden Comet, Hamburgh, Hy-Line Brown, Hybrid, Indian Game,
    ISA Brown, Jersey Giant, Lavender Orpington, Leghorn, Light Sussex, Lohmann Brown, Marans,
    Minorca, Naked Neck, New Hampshire Red, Old English Game, Olive Egger, Orpington, Pekin Bantam,
    Plymouth Rock, Polish, Red Star, Rhode Island Red, Sebright, Serama, Silkie,
    Silver Laced Wyandotte, Speckled Sussex, Speckledy, Sussex, Vorwerk, Warren, Welsummer,
    Wyandotte`,
  duck: `Ancona, Aylesbury, Buff Orpington, Call, Cayuga, Indian Runner, Khaki Campbell, Magpie,
    Muscovy, Pekin, Rouen, Saxony, Silver Appleyard, Swedish Blue, Welsh Harlequin`,
  quail: 'Bobwhite, Button, California, Celadon, Coturnix, Jumbo Coturnix',
  goose: 'African, American Buff, Brecon Buff, Chinese, Embden, Pilgrim, Sebastopol, Toulouse',
  turkey: 'Bourbon Red, Bronze, Midget White, Narragansett, Norfolk Black, Royal Palm, Slate',
  guineaFowl: 'Lavender, Pearl, Pied, Royal Purple, White',
};

/** Lists `usedBreeds`, then the common breeds of `species`. The first spelling of each is kept. */
export function listBreedSuggestions(species: Species, usedBreeds: readonly string[]): string[] {
  return removeDuplicateNames([...usedBreeds, ...COMMON_BREEDS[species].split(/,\s+/)]);
}
