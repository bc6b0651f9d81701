import { createWordSet } from '../spreadsheet/words';

// Each set holds the output of `splitWords`: lower case, without accents.

export const DATE_WORDS = createWordSet(`
  date dates day timestamp datetime when datum tag jour fecha dia data giorno dag dato дата`);

export const EGG_WORDS = createWordSet(`
  egg eggs ei eier oeuf oeufs huevo huevos uovo uova eieren ovo ovos agg æg jaja jajka jaj munat
  vejce eggcount яица яиц`);

export const QUANTITY_WORDS = createWordSet(`
  count quantity qty number num amount tally collected collection gathered laid layed found
  production produced yield harvest anzahl menge stuck gelegt nombre nb quantite ponte pondus
  ramasses cantidad numero puesta quantita aantal gelegd quantidade antal`);

export const TOTAL_WORDS = createWordSet(`
  total totals subtotal sum tot gesamt summe zwischensumme totale totaux totaal totalt summa`);

export const STATISTIC_WORDS = createWordSet(`
  average averages avg mean median durchschnitt moyenne promedio media gemiddelde`);

export const PERIOD_WORDS = createWordSet(`
  week weekly wk month monthly year yearly annual ytd grand running woche kw monat jahr semaine
  mois annee semana mes ano settimana mese anno maand jaar`);

/** Headings of a column that names the layer. */
export const HEN_WORDS = createWordSet(`
  hen chicken chook bird member layer name who huhn henne poule nom gallina nome kip naam galinha`);

export const SPECIES_WORDS = createWordSet(`
  hen hens chicken chickens chook chooks bird birds layer layers pullet pullets girls bantam
  bantams duck ducks quail quails goose geese turkey turkeys guinea flock huhner hennen poules
  gallinas galline kippen galinhas honor`);

export const FLOCK_WORDS = createWordSet(`
  flock coop pen group herde stall troupeau poulailler gallinero pollaio hok toom`);

export const UNCREDITED_WORDS = createWordSet(`
  unknown uncredited unassigned unidentified unsure mystery other others unbekannt inconnu
  inconnue desconocido sconosciuto onbekend`);

export const COLOUR_WORDS = createWordSet(`
  white cream brown blue green olive pink tan dark speckled braun weiß weiss grun blanc blancs brun
  roux bleu vert`);

/** Words with a meaning of their own that are also common names of hens. */
export const NAME_WORDS = createWordSet(`
  olive blue cream pink tan goose duck turkey max bird tally harvest jumbo peewee frost rain windy
  cloudy sunrise sunset hawk`);

/** Ways of dividing a day's eggs, other than by hen or colour. */
export const SUBTOTAL_WORDS = createWordSet(`
  am pm morning noon midday lunch afternoon evening night first second third morgens
  mittags abends matin midi soir manana tarde noche mattina sera ochtend middag avond
  small medium large xl jumbo peewee extra grade good floor box nest coop pen house barn shed`);

/** Headings of a list of sales, purchases, treatments or birds. */
export const LEDGER_WORDS = createWordSet(`
  customer buyer price cost paid item product supplier treatment vaccine symptom hatch hatched born
  dob preis kunde prix client precio prezzo prijs`);

/** A heading with one of these measures something other than the eggs laid on a day. */
export const UNRELATED_WORDS = createWordSet(`
  weight weights wt mass g gr gram grams kg oz ounces lb lbs gewicht gramm poids peso vikt length
  width mm cm ml litres liters temp temperature temperatur temperatura temperatuur celsius
  fahrenheit degrees weather wetter meteo humidity rainfall precip precipitation wind daylight
  sunrise sunset hours hrs minutes feed food grain pellets scratch treats grit water futter wasser
  aliment nourriture pienso alimento mangime voer sold sale sales given gave gifted gifts donated
  eaten ate used consumed kept broken broke cracked damaged dirty soft bad lost discarded waste
  rejected incubated verkauft kaputt verschenkt vendus casses donnes vendidos rotos vendute rotte
  verkocht kapot stock inventory remaining left balance fridge hand cumulative cumul cum kumuliert
  acumulado far lifetime rolling moving per rate ratio percent percentage pct dozen dozens doz
  cartons trays crates value income revenue profit expense expenses costs spent earned savings
  expected target goal forecast diff difference change deaths died dead mortality culled losses
  roosters chicks broody moulting molting laying age days weeks jours tage since duree cleaned
  cleaning bedding wormed note notes comment comments remarks notiz bemerkung commentaire notas id
  index row entry time collector yolk yolks yolker yolkers fed watered locked checked seen away sick
  mites predator predators hawk frost cloudy rainy windy overcast size colour color breed quality
  lamp lights heat heater scoop scoops cups ranged ranging vinegar calcium vitamins mealworms straw
  shavings door opened closed mucked dusted treated medicated meds bought purchase purchased`);

/** Words that say nothing about a column. A heading with no other word is not a hen's name. */
export const NEUTRAL_WORDS = createWordSet(`
  of the in for on a an by all no nr n today daily high low hi lo min max
  rain light c f d de des di du der van how many sub`);
