# The photos that train the food classifier. `train_food_classifier` expects a clone of each GitHub
# repository. `include` is a regular expression on the path: it keeps the authors' own camera
# photos, and drops stock photos and the photos that docs/recognition.md measures with.

# The classifier's outputs, as catalog IDs. A box with any other label counts as "no loose food".
foods:
  [
    apple, asparagus, aubergine, avocado, banana, beef-mince, beetroot, bell-pepper, blueberry,
    bread, broccoli, cabbage, carrot, cauliflower, cheese, chicken, chilli, coriander, courgette,
    cucumber, egg, garlic, ginger, grape, grapefruit, kiwi, leek, lemon, lettuce, lime, mandarin,
    mango, meat, melon, mushroom, nectarine, onion, orange, papaya, passion-fruit, peach, pear,
    pineapple, plum, pomegranate, potato, pumpkin, raspberry, sausage, strawberry, sweet-potato,
    sweetcorn, tomato, watermelon,
  ]

# Labels that the catalog lacks, or gives another meaning.
aliases:
  Blue Berries: blueberry
  Brown-Cap-Mushroom: mushroom
  Egg Plant: aubergine
  Potato Sweet: sweet-potato
  Rasp Berries: raspberry
  Red-Beet: beetroot
  Red-Grapefruit: grapefruit
  Straw Berry: strawberry
  Zuccini: courgette
  edible corn: sweetcorn
  green pepper: chilli
  ground meat: beef-mince

sources:
  - repository: GaeaStorm/Food-Detector
    directory: dataset
    include: /(2023\d{4}_|IMG_\d{4}_JPEG)
    tiles_per_photo: 20
  - repository: marcusklasson/GroceryStoreDataset
    directory: dataset
    include: ^(train|test)/
    tiles_per_photo: 3
  - repository: ahmedalashii/Yolov11-Ingredients-Detection
    directory: datasets/yolo_single_ingredient_dataset
    include: /images/
    tiles_per_photo: 7
  - repository: riddhimotwani/Smart-Refrigerator
    directory: groceries_dataset
    include: /(IMG_|vid\d|photo_|\w{8}-IMG|Apples\d|Chesse\d|S\d)
    tiles_per_photo: 14
  - repository: Vaisakh-M-DS/AI-Based-Food-Ingredient-Detection-and-Dish-Recommendation-System
    directory: dataset
    include: /(IMG_|DSC\d|PXL_|WhatsApp)
    tiles_per_photo: 10
  - repository: henningheyen/Fruits-And-Vegetables-Detection-Dataset
    directory: LVIS_Fruits_And_Vegetables
    include: ^images/test/
    tiles_per_photo: 20
  - repository: lightly-ai/dataset_examples
    directory: road_signs_yolo
    include: /images/
    tiles_per_photo: 6
  # Single fruit on white, which is only pasted into other photos.
  - repository: Horea94/Fruit-Images-Dataset
    directory: Training
    include: ^(?!Cucumber|Corn Husk|Tomato [MYn]).*0_100
    tiles_per_photo: 0
