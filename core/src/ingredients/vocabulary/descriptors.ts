import type { VocabularyGroup } from '../term.ts';

/** Words that qualify an ingredient and change no finding. */
export const descriptors: VocabularyGroup[] = [
  {
    // Processing
    kind: 'descriptor',
    phrases: `entero, entera, descremado, descremada, desnatado, desnatada, pasteurizado, pasteurizada, ultrapasteurizada,
      higienizado, higienizada, homogeneizada, reconstituido, reconstituida, rehidratado, deshidratado, deshidratada,
      liofilizado, liofilizada, seco, seca, fresco, fresca, molido, molida, tostado, tostada, cocido, cocida, precocido,
      precocida, crudo, cruda, horneado, horneada, asado, refinado, refinada, modificado, modificada,
      aislado, aislada, hidrolizado, hidrolizada, texturizado, texturizada, inflado,
      expandido, rallado, picado, picada, tajado, triturado, granulado, granulada, pulverizado, pulverizada, laminado,
      pelado, pelada, congelado, congelada, filtrado, filtrada, tratada, purificada, potable, destilado, fermentado,
      fermentada, maduro, yodada, yodatada, fluorada, fluorizada, invertido, alcalinizado, alcalinizada,
      desgrasado, desgrasada, condensada, nixtamalizado, nixtamalizada, pregelatinizado, blanqueada, fraccionado,
      prensado, instantáneo, instantánea, soluble, integral, orgánico, orgánica, virgen, extra, puro, pura, anhidro, anhidra,
      reducido, desmineralizado, deshuesada, separada, mecánicamente, parcialmente, totalmente, seleccionado, descafeinado,
      germinado, uht, polvo, trozo, trocito, pedazo, rodaja, lámina, cubo, chip, sólido, mezcla,
      preparación, solución, emulsión, frío, vacío, chispa, escama, granillo, fracción,
      procesado, estandarizada, estandarizado, ultrafiltrada, desgerminado,
      cultivada, desmenuzado, soplado, arrollada, clarificado, esterilizada, hidratado, autolizada, fluida, semientera,
      parbolizado, descascarillado, rebanada, exprimido, mineralizada, enzimático, monohidratado, reventado, escurrido,
      troceado, cortado, trillado, retrillado, batida, rostizado, vitaminizado, restituida, microfiltrada, gasificada, carbonatada, sustituto, cascarilla, corteza, tallo`,
  },
  {
    kind: 'descriptor',
    isPreparation: true,
    phrases: `ahumado, ahumada, curado, curada, madurado, marinado, marinada, adobado, adobada, sazonado, sazonada,
      concentrado, concentrada, evaporada, extruido, crocante, crujiente, premezcla, preparado, preparada, base, compuesto,
      cubierto, cubierta, recubierto, recubierta, decorado, dulce, picante, concentrate, concentrated, sweet, smoked, cured,
      seasoned, coated`,
  },
  {
    // Qualities and origins
    kind: 'descriptor',
    phrases: `vegetal, vegano, vegana, comestible, alimenticio, alimentario, marino, marina, mar, blanco, blanca, negro, negra,
      rojo, roja, verde, amarillo, amarilla, azul, morado, morada, moreno, morena, rosado, rosada, dorado, oscuro,       amargo, amarga, semiamargo, agrio, suave, duro, fino, fina, grueso, alto, alta, bajo, baja, graso, oleico,
      láctico, láctica, cítrico, activo, activa, vivo, específico, criollo, criolla, silvestre, arábica, mediano, mediana, pira, peto, fungal, elemental, colombiano, colombia,
      ecológico, ecológica, biológico, mascabado, magro, griego, campesino, tierno, largo, ancho, tropical,
      aromática, frutal, balsámico, etílico, dietaria, dietética, fúngica, bacteriana, proteolítica, electrolítico, neutro,
      aleta, palomero, basmati, arborio, cargamanto, pinto, bayo, canario, pastusa, sabanera, hass, indicum, manantial, bosque, grado, categoría, superior, extravirgen, semiblando, corto, pepa, sinergista, estándar, cepa, subproducto, himalaya, origen, fuente, calidad, variedad, premium, especial, permitido, certificado, certificada, inorgánico,
      acidez, ph, volumen, carga, brillo, recubrimiento, tratamiento, retención, sustancia, componente, sodio, vaca, cabra,
      búfala, oveja, abeja, piel, hueso, mononitrato, clorhidrato, palmitato, acetato, aminoquelado, etil, alfa, gmo,
      thermophilus, bulgaricus, acidophilus, lactis, casei, cremoris, delbrueckii, rhamnosus, salivarius, gasseri, bifidus, coagulans,
      cerevisiae, camellia, sinensis, rebaudiana, officinalis, hidrocloruro, hcl, subsp, ssp, spp`,
  },
  {
    // Function words and units
    kind: 'descriptor',
    phrases: `ingrediente, declaración, advertencia, aviso, información, precaución, alimento, derivada, alérgeno, este, esta, estos, un, una, en, por, para, como,
      su, sus, se, es, que, más, menos, otro, otra, incluye, incluida, incluido, incluyendo, proveniente, obtenido,
      elaborado, manufacturado, utilizado, fue, ha, sido, ver, hecho, partir, naturalmente, presente, máximo, mínimo, máx, mín, equivalente, propia, propio, procedente, cantidad, cada, ufc, aprox, etc, total, g, gr, kg, mg, mcg, ug, ml, l, ppm, ui,
      b, c, d, k, i, ii, iii, iv, fcf, ci, mono, di, tri, beta, ins, fenilalanina, phenylalanine, humedad, fragmento, uno, dos, cualquiera`,
  },
  {
    kind: 'descriptor',
    phrases: `organic, whole, skim, skimmed, dried, dry, dehydrated, powder, powdered, ground, roasted, toasted, cooked, raw,
      fresh, refined, modified, bleached, unbleached, pasteurized, cultured, filtered, distilled,       isolate, hydrolyzed, rolled, sliced, diced, crushed, reduced, partially, expeller, pressed, virgin,
      vegetable, sea, white, black, red, green, yellow, blue, brown, dark, high, solids, blend, mix, mass, pieces,
      food, less, than, more, one, following, from, for, as, to, in, by, an, this, made, processed, product, preserve,
      freshness, source, mononitrate, hydrochloride, palmitate, sodium, live, active, invert, iodized, defatted, degerminated, autolyzed, textured, baked, puffed, granulated, acidity, cider, alkali, kernel`,
  },
  {
    // Real words that are one edit away from a term with a finding, and must not be corrected to it.
    kind: 'descriptor',
    phrases: `pesado, pecado, manual, salido, nueva, nueve, sueño, suelo, cartagena, amigo, centena, salón, cámara,
      castaño, cebado, celada, salvador, salvaje, caballo, cabaña, consumo, conserva, aporte, alcalina, alcalino, alanina,
      lisina, cistina, betaína, cromato, apartado, legítima, santa clara, mano, mil, manta, mini, maná,  soda, joya, búlgaro, 
      helada, maría, jardín, valores, núñez, pescador, better, batter, bitter, cheap, wheel, heat, what, mild, mill, silk, dish, daily, diary`,
  },
];
