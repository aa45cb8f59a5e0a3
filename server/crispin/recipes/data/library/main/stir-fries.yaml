chicken-stir-fry:
  title: "{chicken} and {vegetable} stir-fry"
  picture: takeout-box
  minutes: 20
  servings: 2
  ingredients:
    chicken: 300 g @chicken
    vegetable: 300 g @stir-fry-vegetables
    sauce: 3 tbsp soy sauce | oyster sauce | stir-fry sauce | black bean sauce | hoisin sauce
    oil: 2 tbsp oil
  extras:
    garlic: 2 cloves garlic
    rice: 150 g @white-rice
  steps:
    - "[Boil the {rice} for 10–12 minutes, then drain and cover.]"
    - Slice the {chicken} thinly. Stir-fry in half the {oil} over a high heat for 5–6 minutes, until no pink remains inside, and lift out.
    - Stir-fry the {vegetable:prepared} in the remaining oil for 2 minutes. Add[ the {garlic:prepared} and] a splash of water and cook for 2–3 minutes more, until just tender.
    - Return the meat with the {sauce} and toss for 1 minute.[ Serve on the {rice}.]

beef-and-broccoli:
  title: "{beef} and {vegetable:plural} in {sauce}"
  picture: takeout-box
  minutes: 20
  servings: 2
  ingredients:
    beef: 250 g steak | beef
    vegetable: 250 g any broccoli | green beans | mangetout | asparagus
    sauce: 3 tbsp oyster sauce | soy sauce | black bean sauce
    oil: 2 tbsp oil
  extras:
    cornflour: 2 tsp cornflour
    ginger: 10 g ginger
  steps:
    - Slice the {beef} very thinly across the grain and toss with a third of the {sauce}[ and the {cornflour}].
    - Boil the {vegetable:prepared} for 2 minutes and drain.
    - Sear the meat in the {oil} over the highest heat, in one layer, for 2–3 minutes, until browned on every side.
    - Add the {vegetable}[, the {ginger:prepared}] and the rest of the sauce with a splash of water. Toss for 1 minute, until glossy.

egg-roll-bowl:
  title: Peppery {mince} and cabbage skillet
  picture: shallow-pan-of-food
  minutes: 15
  servings: 2
  ingredients:
    mince: 250 g pork mince | @mince
    cabbage: 350 g cabbage | coleslaw mix | Chinese leaf | Savoy cabbage
    pepper: 0.5 tsp black pepper
    oil: 1 tbsp oil
  extras:
    garlic: 2 cloves garlic | 10 g ginger
    soy: 2 tbsp soy sauce
    sesame: 1 tsp sesame oil
  steps:
    - Fry the {mince} in the {oil} with the {pepper} over a high heat for 7 minutes, until crisp in places with no pink left.
    - Add the {cabbage:prepared}[ and {garlic:prepared}] and toss in the fat for 5 minutes, until wilted and lightly charred.
    - "[Stir in the {soy}. ]Add salt to taste[ and finish with the {sesame}]."

vegetable-chow-mein:
  title: "{vegetable} chow mein"
  picture: steaming-bowl
  minutes: 15
  servings: 2
  ingredients:
    noodles: 150 g egg noodles | any noodles
    vegetable: 300 g @stir-fry-vegetables
    sauce: 3 tbsp soy sauce | stir-fry sauce | oyster sauce | teriyaki sauce
    oil: 2 tbsp oil
  extras:
    onion: 3 pcs spring onions | 1 pcs any onion
    sprouts: 100 g bean sprouts
  steps:
    - Cook the {noodles} for a minute less than the pack says. Rinse in cold water and drain.
    - Stir-fry the {vegetable:prepared}[ and {onion:prepared}] in the {oil} over a high heat for 5 minutes.
    - Add the noodles[ and {sprouts}] and let them catch a little, then toss with the {sauce} for 3 minutes, until steaming hot.

peanut-noodles:
  title: Peanut {noodles:plural}[ with {vegetable:plural}]
  picture: steaming-bowl
  minutes: 15
  servings: 2
  ingredients:
    noodles: 160 g any noodles | spaghetti
    peanut: 4 tbsp peanut butter
    soy: 2 tbsp soy sauce
  extras:
    vinegar: 1 tbsp rice vinegar | vinegar | cider vinegar
    chilli: 2 tsp chilli oil | hot sauce | sweet chilli sauce
    vegetable: 150 g cucumber | carrots | any bell peppers
  steps:
    - Cook the {noodles} for the time on the pack, keeping a mugful of the water.
    - Whisk the {peanut}[, {vinegar}][, {chilli}] and {soy}, adding hot cooking water until the sauce pours like cream.
    - Toss the {noodles} in the sauce.[ Cut the {vegetable} into matchsticks and pile on top.]

pad-thai:
  title: "{protein} pad thai"
  picture: steaming-bowl
  minutes: 25
  servings: 2
  ingredients:
    noodles: 150 g rice noodles
    protein: 200 g any prawns
    eggs: 2 pcs eggs
    sauce: 2 tbsp fish sauce | soy sauce
    lime: 1 pcs limes
    sugar: 1 tbsp any sugar
    oil: 2 tbsp oil
  extras:
    sprouts: 100 g bean sprouts
    nuts: 30 g peanuts | cashews
  steps:
    - Soak the {noodles} as the pack directs and drain. Mix the {sauce}, the {sugar} and the juice of the {lime}.
    - Stir-fry the peeled {protein} in the {oil} over a high heat for 3 minutes, until opaque. Push aside and scramble the {eggs} until set.
    - Add the noodles[, {sprouts}] and sauce and toss for 3 minutes, until steaming hot.[ Scatter with the {nuts:prepared}.]

crispy-tofu:
  title: Crispy {tofu} in {sauce}
  picture: bento-box
  minutes: 25
  servings: 2
  ingredients:
    tofu: 300 g tofu | tempeh
    starch: 3 tbsp cornflour | flour
    sauce: 4 tbsp sweet chilli sauce | teriyaki sauce | hoisin sauce | 2 tbsp soy sauce
    oil: 3 tbsp oil
  extras:
    rice: 150 g @white-rice
    greens: 200 g pak choi | any broccoli | mangetout
  steps:
    - "[Boil the {rice} for 10–12 minutes, then drain and cover.]"
    - Press the {tofu} dry in a clean towel, cut into cubes and toss in the {starch}.
    - Fry in the {oil} over a medium-high heat for 10 minutes, turning, until crisp on all sides.[ Meanwhile, steam the {greens:prepared} for 4 minutes.]
    - Take the pan off the heat, add the {sauce} and shake to coat. Serve straight away.

korean-mince-bowl:
  title: Korean-style {mince} bowl
  picture: steaming-bowl
  minutes: 20
  servings: 2
  ingredients:
    mince: 250 g @mince
    rice: 150 g @white-rice
    soy: 2 tbsp soy sauce
    sugar: 1 tbsp any sugar | honey
  extras:
    garlic: 2 cloves garlic
    paste: 1 tbsp gochujang
    side: 100 g cucumber | kimchi | radishes
  steps:
    - Boil the {rice} for 10–12 minutes and drain.
    - Fry the {mince} in a dry non-stick pan over a high heat for 7 minutes, until browned with no pink left.
    - Add the {soy}[, {garlic:prepared}][, {paste}] and {sugar} with a splash of water. Bubble for 2 minutes, until sticky.
    - Spoon over the rice[, with the {side:prepared} on the side].

thai-basil-mince:
  title: Thai basil {mince}
  picture: curry-rice
  minutes: 15
  servings: 2
  ingredients:
    mince: 300 g chicken mince | pork mince | turkey mince | beef mince
    basil: 20 g basil
    chilli: 2 pcs any chillies
    garlic: 4 cloves garlic
    sauce: 2 tbsp fish sauce | oyster sauce | soy sauce
    oil: 1 tbsp oil
  extras:
    rice: 150 g jasmine rice | @white-rice
  steps:
    - "[Boil the {rice} for 10–12 minutes and drain.]"
    - Chop the {garlic} and {chilli} together to a rough paste. Fry in the {oil} over a high heat for 30 seconds.
    - Add the {mince} and stir-fry for 6 minutes, until no pink remains. Add the {sauce} and a splash of water.
    - Turn off the heat and fold in the {basil} leaves until just wilted.[ Serve on the {rice}.]

ginger-pork:
  title: Japanese ginger pork
  picture: bento-box
  minutes: 15
  servings: 2
  ingredients:
    pork: 300 g pork loin | pork | pork chops | pork belly
    ginger: 20 g ginger
    soy: 2 tbsp soy sauce
    sweetener: 2 tbsp mirin | 2 tsp any sugar | honey
    oil: 1 tbsp oil
  extras:
    cabbage: 150 g cabbage | Chinese leaf | iceberg lettuce
  steps:
    - Mix the {ginger:prepared}, {soy} and {sweetener} with a splash of water.
    - Slice the {pork} as thinly as you can. Fry in the {oil} over a high heat for 2 minutes a side, until no pink remains.
    - Pour in the sauce and turn the slices for 1 minute, until glazed.[ Serve on the raw {cabbage:prepared}.]

sweet-and-sour:
  title: Sweet and sour {meat} with pineapple
  picture: takeout-box
  minutes: 25
  servings: 2
  ingredients:
    meat: 300 g pork | pork loin | @chicken
    pineapple: 200 g tinned pineapple | pineapple
    ketchup: 4 tbsp ketchup
    vinegar: 2 tbsp rice vinegar | vinegar | cider vinegar | wine vinegar
    water: 80 ml water
    oil: 1 tbsp oil
  extras:
    pepper: 1 pcs any bell peppers | any onion
    soy: 1 tbsp soy sauce
  steps:
    - Cut the {meat} into small cubes, season and fry in the {oil} over a high heat for 6 minutes.
    - Add the {pineapple:prepared}[ and {pepper:prepared}] and fry for 3 minutes, until starting to colour.
    - Stir in the {ketchup}, {vinegar}[, {soy}] and {water}. Simmer for 4 minutes, until syrupy and the meat has no pink inside.

stir-fried-ramen:
  title: Stir-fried instant noodles with {meat}
  picture: steaming-bowl
  minutes: 15
  servings: 2
  ingredients:
    noodles: 170 g instant noodles
    meat: 200 g pork | pork loin | @chicken | steak
    oil: 1 tbsp oil
  extras:
    vegetable: 200 g @stir-fry-vegetables
    nuts: 30 g peanuts | cashews | nuts
  steps:
    - Boil the {noodles} for 2 minutes without their seasoning, and drain.
    - Cut the {meat} into thin strips and stir-fry in the {oil} over a high heat for 5 minutes, until no pink remains.[ Add the {vegetable:prepared} and cook for 4 minutes.]
    - Add the noodles, half their seasoning and a splash of water. Toss for 2 minutes and taste before adding more.[ Top with the {nuts:prepared}.]

miso-aubergine:
  title: Miso-glazed aubergine with rice
  picture: bento-box
  minutes: 25
  servings: 2
  ingredients:
    aubergine: 1 pcs aubergine
    rice: 150 g @white-rice
    miso: 2 tbsp miso
    sweetener: 2 tbsp mirin | 1 tbsp any sugar | @honey
    oil: 3 tbsp oil
  extras:
    sesame: 2 tsp sesame seeds
  steps:
    - Boil the {rice} for 10–12 minutes, then drain and cover.
    - Fry the {aubergine:prepared} in the {oil} over a medium-high heat for 5 minutes. Add a splash of water, cover and cook for 5 more, until silky.
    - Loosen the {miso} with the {sweetener} and a little water. Stir into the pan for 1 minute, watching that it does not burn.
    - Serve on the rice[, sprinkled with the {sesame}].

tofu-stir-fry:
  title: "{protein} stir-fried with {vegetable:plural}"
  picture: takeout-box
  minutes: 20
  servings: 2
  ingredients:
    protein: 280 g tofu | tempeh | seitan | meat substitute
    vegetable: 300 g @stir-fry-vegetables | 150 g spinach | kale
    sauce: 3 tbsp soy sauce | stir-fry sauce | oyster sauce | teriyaki sauce | hoisin sauce | 1.5 tbsp gochujang
    oil: 2 tbsp oil
  extras:
    aromatic: 2 cloves garlic | 10 g ginger
    rice: 150 g @white-rice
  steps:
    - "[Start the {rice} boiling; it takes 10–12 minutes. ]Blot the {protein} dry and cut into bite-sized pieces."
    - Brown it in the {oil} over a medium-high heat for 8 minutes, turning only when it comes away from the pan.
    - Add the {vegetable:prepared}[ and {aromatic:prepared}] and toss for 3–5 minutes, until just tender.
    - Thin the {sauce} with a splash of water, pour in and bubble for 1 minute.[ Spoon over the drained {rice}.]

mince-and-tofu:
  title: Tofu braised with {mince:plural}
  picture: steaming-bowl
  minutes: 20
  servings: 2
  ingredients:
    tofu: 300 g tofu
    mince: 150 g pork mince | beef mince | chicken mince | turkey mince
    sauce: 2 tbsp black bean sauce | oyster sauce | soy sauce | gochujang | miso
    water: 150 ml water
    oil: 1 tbsp oil
  extras:
    aromatic: 10 g ginger | 2 cloves garlic
    rice: 150 g @white-rice
  steps:
    - Fry the {mince} in the {oil} over a high heat for 5 minutes, until crumbly with no pink left.[ Stir in the {aromatic:prepared}.]
    - Add the {sauce} and {water}, then slide in the {tofu:prepared}.
    - Simmer for 8 minutes, shaking the pan instead of stirring so that the cubes stay whole, until the sauce has halved.
    - "[Meanwhile, boil the {rice} for 10–12 minutes to go underneath.]"
