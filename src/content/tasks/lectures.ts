import type { SourceMaterialOf } from '../../domain/sourceMaterial';

export const GREEN_ROOFS_LECTURE: SourceMaterialOf<'readingAndLecture'> = {
  kind: 'readingAndLecture',
  title: 'Should every new building have a green roof?',
  reading: [
    'A green roof is a roof that is covered with soil and living plants. There are three good reasons why cities should require one on every new building.',
    'First, green roofs save money. The layer of soil keeps a building warm in winter and cool in summer, so the owner spends less on energy. Within a few years, these savings pay for the roof.',
    'Second, they prevent floods. Rain runs straight off an ordinary roof and into the drains, which can overflow in a storm. A green roof holds the water like a sponge and releases it slowly.',
    'Third, they give wildlife a home. As cities grow, birds and insects lose the fields and gardens that they depend on. Green roofs replace this lost land without taking any space from people.',
  ].join('\n\n'),
  lecture: [
    'Green roofs certainly look attractive. But should we require them everywhere? I’m afraid that none of the three arguments in the reading is as strong as it sounds.',
    'Let’s start with money. New buildings are already very well insulated, so a layer of soil saves hardly any extra energy. And wet soil is heavy. The whole building has to be stronger to carry it, and that costs far more than the owner will ever save.',
    'Next, floods. It’s true that a green roof holds light rain. But once a sponge is full, it can’t take any more. Floods usually come after several days of heavy rain. By then the thin soil is completely wet, and the water runs off just as it does from any other roof.',
    'Finally, wildlife. The top of a tall building is hot, dry and windy. Only a few tough plants survive there, and many insects never fly that high. And of course, animals like frogs can’t get there at all. A small park at street level would support many more species.',
  ].join('\n\n'),
};

export const ABANDONED_CITY_LECTURE: SourceMaterialOf<'readingAndLecture'> = {
  kind: 'readingAndLecture',
  title: 'Why was Keshara abandoned?',
  reading: [
    'For four centuries, the desert city of Keshara was a prosperous centre of trade. Then, around the year 900, its inhabitants left and never returned. Archaeologists have proposed three explanations.',
    'The first is invasion. A thick layer of ash covers the northern district, and hundreds of iron arrowheads have been found near the main gate. This suggests that an enemy army stormed the city and set it on fire.',
    'The second is drought. The wooden beams of Keshara’s houses contain a series of unusually narrow growth rings, which record some twenty years of very low rainfall. Without water for their crops, the inhabitants would have had no choice but to leave.',
    'The third is the collapse of trade. Foreign coins are common in the older layers of the site but almost absent from the most recent ones. Merchants had apparently switched to a new sea route, depriving the city of its main source of income.',
  ].join('\n\n'),
  lecture: [
    'We would all love to know what happened at Keshara. Unfortunately, the latest excavations cause serious problems for all three of the theories you have read about.',
    'Take the invasion. Those arrowheads were not scattered, as they would be after a battle. They were tied in neat bundles, unused, in what was clearly a storeroom. As for the ash, the northern district was where the potters worked. The ash built up gradually from their kilns, the ovens where they baked their pots, and the walls beneath it show no fire damage at all.',
    'Now, the drought was real. But think about it. Those trees lived through the dry years and were then cut down to build new houses. In fact, the drought ended about eighty years before people left, and the city kept growing afterwards. Besides, Keshara’s fields were watered by underground channels from distant mountains, so they hardly depended on local rain.',
    'And the coins? Well, we have now found a law from the city’s last century. It required all foreign coins to be melted down and made into local ones. So naturally we don’t find any. What we do find, in the very latest houses, is imported silk and glass, and more of it than ever. That is not what a collapse in trade looks like.',
  ].join('\n\n'),
};
