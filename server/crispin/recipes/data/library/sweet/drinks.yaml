banana-smoothie:
  title: Banana[ and {flavour}] smoothie
  picture: cup-with-straw
  minutes: 5
  servings: 1
  ingredients:
    milk: 250 ml @milk | chocolate milk
    banana: 1 pcs bananas
  extras:
    flavour: 1 tbsp peanut butter | almond butter | oats | 2 tsp cocoa powder | honey
  steps:
    - Break the {banana} into a blender. The riper it is, the sweeter the drink.
    - Add the cold {milk}[ and the {flavour}] and blend for 1 minute, until frothy. Drink straight away.

berry-smoothie:
  title: Thick {fruit} smoothie
  picture: cup-with-straw
  minutes: 5
  servings: 2
  ingredients:
    fruit: 250 g frozen berries | frozen fruit | any berries | peaches
    yoghurt: 200 g @yoghurt | flavoured yoghurt | 200 ml kefir
    liquid: 200 ml @milk | orange juice | apple juice | juice
  extras:
    honey: 2 tsp @honey
  steps:
    - Pour the {liquid} into a blender first, then add the {yoghurt} and {fruit:prepared}.
    - Blend for 1 minute, stopping once to scrape down the sides.[ Sweeten to taste with the {honey}.]

green-smoothie:
  title: "{greens} and {fruit} smoothie"
  picture: tropical-drink
  minutes: 5
  servings: 1
  ingredients:
    fruit: 150 g pineapple | mangoes | bananas | kiwi fruit | pears
    greens: 40 g spinach | kale
    liquid: 200 ml apple juice | orange juice | coconut water | pineapple juice
  extras:
    ginger: 5 g ginger
  steps:
    - Blend the washed {greens} with the {liquid} until no flecks are left.
    - Add the {fruit:prepared}[ and {ginger:prepared}] and blend again until smooth.

mango-lassi:
  title: Mango lassi
  picture: glass-of-milk
  minutes: 5
  servings: 2
  ingredients:
    mango: 1 pcs mangoes
    yoghurt: 250 g @yoghurt | 250 ml buttermilk
    water: 100 ml water
  extras:
    sugar: 2 tsp sugar | honey
    cardamom: 0.25 tsp cardamom
  steps:
    - Peel the {mango} and cut the flesh from the stone.
    - Blend with the {yoghurt}[, {sugar}] and {water} until silky, and serve cold.[ Sprinkle with the ground {cardamom}.]

milkshake:
  title: "{flavour} milkshake"
  picture: cup-with-straw
  minutes: 5
  servings: 2
  ingredients:
    ice: 250 g ice cream | frozen yoghurt
    milk: 250 ml @milk
    flavour: 150 g strawberries | bananas | raspberries | 50 g cookies | 2 tbsp peanut butter | chocolate spread
  steps:
    - Blend the {flavour:prepared} with the {milk} until smooth.
    - Add the {ice} and pulse just until combined, so that it stays thick. Pour into cold glasses.

hot-chocolate:
  title: Real hot chocolate
  picture: hot-beverage
  minutes: 8
  servings: 2
  ingredients:
    milk: 450 ml @milk
    chocolate: 80 g dark chocolate | any chocolate
  extras:
    topping: 20 g marshmallows | whipped cream
  steps:
    - Heat a third of the {milk} until steaming. Off the heat, whisk in the {chocolate:prepared} until glossy.
    - Add the remaining milk and a pinch of salt and whisk over a medium heat for 3 minutes, without boiling.[ Top with the {topping}.]
