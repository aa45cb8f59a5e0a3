# Terms in an ingredient's name that change the facts of the catalog food that it is matched to.

# Foods that a term adds: "Satay chicken" is matched to plain chicken, and "Caesar dressing" is a
# synonym of ranch dressing.
implied_foods:
  amaretti: [almonds, eggs]
  antipasti: [salami, mozzarella]
  bakewell: [almonds, eggs]
  battered: [breadcrumbs]
  blue cheese dressing: [blue cheese]
  bolognese sauce: [beef mince]
  breaded: [breadcrumbs]
  buffalo sauce: [butter]
  buffalo wings: [butter, celery, flour]
  buttered: [butter]
  buttery: [butter]
  caesar: [anchovies, parmesan, croutons]
  calamari: [breadcrumbs]
  carbonara: [bacon, eggs, parmesan]
  cauliflower cheese: [white sauce]
  celery seeds: [celery]
  cheesy: [cheese]
  coated: [breadcrumbs]
  cocktail sauce: [Worcestershire sauce]
  cooking wine: [wine]
  crab cakes: [crab]
  creamed corn: [cream]
  creamed spinach: [cream]
  creamy: [cream]
  crumbed: [breadcrumbs]
  dukkah: [hazelnuts, sesame seeds]
  eggy: [eggs]
  enchilada sauce: [flour]
  frangipane: [almonds, eggs, butter]
  gianduja: [hazelnuts, milk]
  gravlax: [mustard]
  honey mustard: [honey]
  jelly: [gelatine]
  katsu: [breadcrumbs]
  korma: [cream, almonds]
  marinated: [stir-fry sauce]
  meaty: [beef]
  microwave popcorn: [butter]
  mustard greens: [mustard seeds]
  nougat: [nuts, eggs]
  nutty: [nuts]
  peshwari: [almonds, raisins]
  pork and beans: [pork]
  remoulade: [anchovies]
  romesco: [almonds, bread]
  salad kit: [salad dressing, croutons, nuts, bacon]
  sambal: [prawns]
  satay: [peanuts, fish sauce]
  scampi: [prawns]
  schnitzel: [breadcrumbs]
  seafood: [fish, prawns, mussels]
  seeded: [seeds]
  southern fried: [breadcrumbs, celery]
  spring roll wrappers: [flour, eggs]
  stuffed: [breadcrumbs, anchovies, nuts, sausages]
  tandoori: [yoghurt, curry powder]
  tempura: [breadcrumbs]
  tenders: [breadcrumbs]
  tikka: [yoghurt, curry powder]
  vermicelli: [flour]
  waldorf: [walnuts, celery, mayonnaise]
  zaatar: [sesame seeds]

# Label claims. A diet claim removes no allergen, because vegan food may carry traces of milk.
claims:
  dairy-free: { diet: any, free_of: [milk] }
  gluten-free: { diet: any, free_of: [gluten] }
  meat-free: { diet: vegetarian, free_of: [] }
  vegan: { diet: vegan, free_of: [] }
  vegetarian: { diet: vegetarian, free_of: [] }

# With one of these single words, a name makes no claim: "non-vegetarian", "vegetarian-fed chicken",
# "Acorn Dairy free-range milk", "gluten-free pasta with pesto".
claim_exceptions: [fed, non, not, range, with]
