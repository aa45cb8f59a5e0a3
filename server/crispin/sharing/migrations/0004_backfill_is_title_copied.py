from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [
        ("sharing", "0003_add_closed_at"),
    ]

    operations = [
        migrations.RunSQL(
            sql="""
                UPDATE sharing_sharelisting AS listing SET is_title_copied = true
                FROM inventory_ingredient AS ingredient
                WHERE ingredient.id = listing.ingredient_id AND ingredient.name = listing.title
            """,
            reverse_sql=migrations.RunSQL.noop,
        ),
    ]
