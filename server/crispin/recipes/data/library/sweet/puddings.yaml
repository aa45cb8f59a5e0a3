fruit-crumble:
  title: "{fruit} crumble"
  picture: pie
  minutes: 45
  servings: 3
  ingredients:
    fruit: 450 g any apples | pears | plums | rhubarb | blackberries | peaches | gooseberries | frozen berries
    flour: 120 g @flour
    butter: 70 g @butter
    sugar: 90 g any sugar
  extras:
    oats: 30 g oats | almonds
    cinnamon: 0.5 tsp cinnamon | ground ginger
  steps:
    - Heat the oven to 190°C (375°F). Toss the {fruit:prepared} in a baking dish with a third of the {sugar}[ and the {cinnamon}].
    - Rub the cold {butter} into the {flour} until like coarse crumbs. Stir in the remaining sugar[ and the {oats:prepared}].
    - Scatter over the fruit and bake for 35 minutes, until golden and bubbling at the edges.

rice-pudding:
  title: Stovetop rice pudding
  picture: bowl-with-spoon
  minutes: 40
  servings: 2
  ingredients:
    milk: 600 ml @milk
    rice: 70 g rice | risotto rice | jasmine rice
    sugar: 2 tbsp any sugar | @honey
  extras:
    spice: 0.5 tsp vanilla extract | cinnamon
    jam: 2 tbsp jam | raisins
  steps:
    - Bring the {rice} and {milk} to a simmer with a pinch of salt.
    - Cook over a low heat for 30–35 minutes, stirring often, until the rice is very soft.
    - Stir in the {sugar}[ and {spice}] and serve warm[, topped with the {jam}].

bread-and-butter-pudding:
  title: Bread and butter pudding
  picture: custard
  minutes: 50
  servings: 3
  ingredients:
    bread: 5 slices white bread | bread | brioche | panettone | fruit loaf | 3 pcs croissants
    milk: 350 ml @milk
    eggs: 2 pcs eggs
    sugar: 3 tbsp any sugar
    butter: 25 g @butter
  extras:
    fruit: 40 g raisins | chocolate chips | dried cranberries
  steps:
    - Heat the oven to 170°C (340°F). Spread the {bread} with the {butter}, cut up and overlap in a baking dish.[ Tuck in the {fruit}.]
    - Whisk the {eggs}, {milk} and most of the {sugar}. Pour over and soak for 10 minutes.
    - Sprinkle with the remaining sugar and bake for 30–35 minutes, until golden and set.

banana-bread:
  title: Banana[ and {extra}] loaf
  picture: bread
  minutes: 65
  servings: 8
  ingredients:
    bananas: 3 pcs bananas
    flour: 220 g @flour
    sugar: 120 g any sugar
    eggs: 2 pcs eggs
    raising: 2.5 tsp baking powder
    oil: 90 ml oil
  extras:
    extra: 70 g walnuts | pecans | any chocolate
  steps:
    - Heat the oven to 180°C (350°F) and line a loaf tin that the batter will fill by two thirds.
    - Mash the {bananas} and beat in the {eggs}, {sugar} and {oil}.
    - Fold in the {flour}, {raising}[, {extra:prepared}] and a pinch of salt until just mixed.
    - Bake until a skewer comes out clean, about 50 minutes for a full-sized loaf.

mug-cake:
  title: Chocolate mug cake
  picture: cupcake
  minutes: 5
  servings: 1
  ingredients:
    flour: 35 g @flour
    milk: 60 ml @milk
    sugar: 25 g any sugar
    cocoa: 1 tbsp cocoa powder
    raising: 0.5 tsp baking powder
    oil: 1.5 tbsp oil
  extras:
    centre: 2 tsp chocolate spread | peanut butter
  steps:
    - Stir the {flour}, {sugar}, {cocoa} and {raising} together, then beat in the {milk} and {oil}.
    - Pour into one large mug per person.[ Drop the {centre} into the middle.]
    - Microwave each on full power for 70–90 seconds, until risen and springy. Cool for 2 minutes.

fruit-salad:
  title: "{first} and {second} fruit salad"
  picture: strawberry
  minutes: 10
  servings: 2
  ingredients:
    first: 250 g oranges | mandarins | pineapple | any melon | mangoes | grapefruit | watermelon | papayas
    second: 200 g any berries | grapes | kiwi fruit | any apples | bananas | pears | pomegranate seeds
  extras:
    juice: 60 ml orange juice | apple juice
    mint: 1 tbsp mint
  steps:
    - Peel the {first} and cut into bite-sized pieces over a bowl, to catch the juice.
    - Add the {second:prepared}[ and the {juice}] and turn gently.
    - Leave for 5 minutes for the flavours to mingle.[ Scatter with the {mint:prepared}.]

warm-fruit-sundae:
  title: Warm {fruit:plural} with {ice}
  picture: ice-cream
  minutes: 10
  servings: 2
  ingredients:
    fruit: 280 g bananas | pineapple | peaches | any apples | pears | plums | nectarines
    ice: 150 g ice cream | frozen yoghurt | custard
    fat: 15 g @butter | coconut oil
  extras:
    sugar: 1 tbsp any sugar | @honey
    crunch: 25 g any nuts | biscuits | cookies | pretzels
  steps:
    - Heat the {fat} in a non-stick pan over a medium-high heat. Fry the {fruit:prepared} for 2–3 minutes a side, until browned and tender.
    - "[Add the {sugar} and a splash of water and bubble for 1 minute to make a sauce.]"
    - Spoon into bowls with the {ice}.[ Top with the {crunch:prepared}.]

baked-apples:
  title: Baked apples with {filling:plural}
  picture: red-apple
  minutes: 40
  servings: 2
  ingredients:
    apples: 2 pcs any apples
    filling: 40 g raisins | dates | dried cranberries | dried apricots | dried fruit | prunes
    liquid: 80 ml water | apple juice | orange juice
  extras:
    sweetener: 1 tbsp @honey | any sugar
    butter: 15 g @butter
  steps:
    - Heat the oven to 190°C (375°F). Core the {apples}, score the skin round the middle and stand in a small dish.
    - Pack with the {filling:prepared}[ and top with the {sweetener}].[ Dot with the {butter}.] Pour the {liquid} around them.
    - Bake for 30–35 minutes, basting once, until soft to the centre.

cheesecake-pots:
  title: No-bake {fruit} cheesecake pots
  picture: shortcake
  minutes: 20
  servings: 2
  ingredients:
    cheese: 150 g cream cheese | mascarpone | ricotta
    biscuits: 60 g biscuits | graham crackers | cookies
    fruit: 120 g any berries | cherries | mangoes | peaches
    sugar: 2 tbsp icing sugar | sugar | honey
  extras:
    lemon: 0.5 pcs lemons | limes
  steps:
    - Divide the {biscuits:prepared} between glasses.
    - Beat the {cheese} with the {sugar}[ and the zest of the {lemon}] until light, and spoon on top.
    - Cover with the {fruit:prepared} and chill for 10 minutes.

eton-mess:
  title: "{fruit} Eton mess"
  picture: ice-cream
  minutes: 10
  servings: 2
  ingredients:
    fruit: 250 g strawberries | any berries
    cream: 150 ml double cream
    meringues: 40 g meringues
  steps:
    - Whip the cold {cream} until it just holds soft peaks.
    - Mash a third of the {fruit:prepared} to a sauce.
    - Break in the {meringues} and fold everything together with only a few strokes. Serve before the meringue softens.

puff-pastry-tart:
  title: Thin {fruit} tart
  picture: pie
  minutes: 30
  servings: 2
  ingredients:
    fruit: 250 g any apples | pears | plums | apricots | peaches | nectarines
    pastry: 160 g puff pastry
    glaze: 2 tbsp jam | marmalade | @honey
  steps:
    - Heat the oven to 200°C (400°F). Lay the rolled {pastry} on a lined tray and score a border 1 cm from the edge.
    - Slice the {fruit} thinly and overlap inside the border.
    - Bake for 20–22 minutes, until crisp underneath. Warm the {glaze} and brush over the fruit.

orchard-fruit-bowl:
  title: Bowl of {first:plural} and {second:plural}
  picture: strawberry
  minutes: 5
  servings: 2
  ingredients:
    first: 200 g any berries | grapes | peaches | nectarines | plums | cherries | kiwi fruit
    second: 200 g bananas | any apples | pears
  extras:
    topping: 100 g @yoghurt | flavoured yoghurt | ice cream | 30 g granola
  steps:
    - Press a handful of the {first:prepared} with a fork to release some juice.
    - Turn the {second:prepared} in that juice at once, which slows browning, then add the rest.[ Serve with the {topping}.]
