import type { methodology as spanish } from '../es/methodology';

export const methodology: typeof spanish = {
  score: {
    title: 'The score',
    introduction:
      'Every product starts with 100 points. We subtract and add in proportion to what 100 g or 100 ml contain, and the result stays between 0 and 100.',
    upTo: 'up to {{points}}',
    linear: 'Reaches the maximum at {{amount}}.',
    sugars: 'Reaches the maximum at {{amount}}, or at {{liquidAmount}} in drinks.',
    additives: '{{high}} points for each of high risk and {{moderate}} for each of moderate risk.',
    seals: '{{points}} points for each seal.',
    rounding:
      'We round only once, at the end, so the points that you see on a product may not add up exactly.',
  },
  ratings: {
    title: 'The four ratings',
    range: '{{min}} to {{max}}',
    note: 'The formula is Pilas’s own and is not an official rating. A product with seals can still be “Good” or “Excellent”, which is why you always see the two together.',
  },
  withheld: {
    title: 'When we give no firm score',
    incomplete:
      'Calories, sodium, sugars or saturated fat are missing. Counting them as zero would inflate the score.',
    provisional: 'There is no readable ingredient list, so additives and sweeteners may be missing.',
    notRated:
      'Salt, sugar, panela, honey, alcoholic drinks and infant formula. The formula would mislead: salt would come out excellent.',
  },
  seals: {
    title: 'The warning seals',
    introduction:
      'Resolution 810 of 2021, amended by Resolution 2492 of 2022, defines them. We calculate them from the label, so they can differ from those on the package.',
    sodium:
      'From {{perKcal}} mg per kcal, or from {{solid}} mg in 100 g of a solid. In drinks without calories (up to {{energy}} kcal), from {{liquid}} mg in 100 ml.',
    sugars: 'From {{percent}}% of calories. We use added sugars, or total sugars when we lack those.',
    fat: 'From {{percent}}% of calories.',
    sweeteners: 'With any sweetener, including stevia and polyols.',
    unknown: 'When a value is missing, that seal stays unconfirmed and costs no points.',
    exemptionsTitle: 'Exempt foods',
    exemptions:
      'Salt, infant formula, single-ingredient foods without additives and minimally processed foods, such as plain milk, eggs, water and dry grains, carry no seals. We apply an exemption only when the ingredients or the category support it.',
    otherExemptions:
      'There are other exemptions that we do not apply, such as artisanal foods and sports drinks.',
    uncheckedTitle: 'Limits not checked against the official text',
    unchecked:
      'They agree with published summaries of the rule, but we have not read the resolution’s articles.',
  },
  additives: {
    title: 'Additive risk',
    introduction:
      'No agency publishes a scale like this. It is our own reading of public evidence: an AI model labelled it, and no toxicologist has reviewed it. It ignores the amount, which labels do not state.',
    high: 'An agency withdrew it, no longer considers it safe, or pointed to a significant risk.',
    moderate: 'It has an official warning or open doubts, above all at high intake.',
    limited: 'Usual intake is within the limits, but questions remain open.',
    none: 'There is evidence to support its use at permitted doses.',
    notAssessed: 'We have no evidence. That neither confirms nor rules out a risk.',
  },
  sources: {
    title: 'Sources',
    sealsTitle: 'Seals',
    seals:
      'The Global Food Research Program’s table on Resolution 2492 of 2022, summaries by Colombian law firms, and article 513-6 of the Estatuto Tributario.',
    additivesTitle: 'Additives',
    additives:
      'Regulation (EC) 1333/2008 and other European Union regulations, which summarize EFSA’s assessments. We cite FDA, IARC and JECFA without having read their original documents.',
    productsTitle: 'Products',
    products: 'Open Food Facts, under the ODbL license, and the labels that the Pilas community adds.',
    version: 'Version {{version}} of the rules.',
  },
};
